export { ItemPhotoScreen as default } from '../../../../screens/closet/photo/item-photo-screen';
