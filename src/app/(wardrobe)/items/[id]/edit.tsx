export { EditItemScreen as default } from '../../../../screens/closet/editor/edit-item-screen';
