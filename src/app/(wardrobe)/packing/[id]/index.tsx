export { ChecklistScreen as default } from '../../../../screens/plan/checklist/checklist-screen';
