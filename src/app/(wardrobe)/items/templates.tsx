export { TemplatePickerScreen as default } from '../../../screens/closet/template-picker-screen';
