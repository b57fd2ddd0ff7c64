export { GuidesScreen as default } from '../../../screens/guides/guides-screen';
