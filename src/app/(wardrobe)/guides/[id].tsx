export { GuideScreen as default } from '../../../screens/guides/guide-screen';
