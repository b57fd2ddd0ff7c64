export { AboutScreen as default } from '../../../screens/more/about-screen';
