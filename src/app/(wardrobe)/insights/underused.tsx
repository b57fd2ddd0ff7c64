export { UnderusedScreen as default } from '../../../screens/insights/underused-screen';
