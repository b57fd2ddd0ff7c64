export { ItemSuggestionsScreen as default } from '../../../../screens/outfits/suggestions/item-suggestions-screen';
