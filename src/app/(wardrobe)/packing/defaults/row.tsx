export { DefaultRowEditorScreen as default } from '../../../../screens/plan/packing/row-editor-screens';
