export { EraseScreen as default } from '../../../screens/settings/erase-screen';
