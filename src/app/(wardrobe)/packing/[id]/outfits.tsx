export { PackingOutfitsScreen as default } from '../../../../screens/plan/suggestions/combinations-screens';
