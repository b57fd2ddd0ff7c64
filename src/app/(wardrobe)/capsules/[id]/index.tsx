export { CapsuleScreen as default } from '../../../../screens/plan/capsules/capsule-screen';
