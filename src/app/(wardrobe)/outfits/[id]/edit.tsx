export { EditOutfitScreen as default } from '../../../../screens/outfits/builder/edit-outfit-screen';
