export { OutfitsScreen as default } from '../../../screens/outfits/outfits-screen';
