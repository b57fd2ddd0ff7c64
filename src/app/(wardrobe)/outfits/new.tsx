export { NewOutfitScreen as default } from '../../../screens/outfits/builder/new-outfit-screen';
