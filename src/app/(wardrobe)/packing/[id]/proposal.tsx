export { PackingProposalScreen as default } from '../../../../screens/plan/suggestions/packing-proposal-screen';
