export { CapsuleFillScreen as default } from '../../../../screens/plan/suggestions/capsule-fill-screen';
