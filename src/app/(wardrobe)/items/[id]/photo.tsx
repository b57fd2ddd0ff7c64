export { ItemPhotoScreen as default } from '../../../../screens/closet/item-photo-screen';
