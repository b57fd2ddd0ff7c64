export { WearEditScreen as default } from '../../../../screens/wear/wear-edit-screen';
