export { PackingRowEditorScreen as default } from '../../../../screens/plan/packing/row-editor-screens';
