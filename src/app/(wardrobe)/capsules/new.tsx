export { NewCapsuleScreen as default } from '../../../screens/plan/capsules/capsule-editor-screen';
