export { ItemDetailScreen as default } from '../../../../screens/closet/detail/item-detail-screen';
