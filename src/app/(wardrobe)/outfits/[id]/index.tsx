export { OutfitDetailScreen as default } from '../../../../screens/outfits/detail/outfit-detail-screen';
