export { NewItemScreen as default } from '../../../screens/closet/editor/new-item-screen';
