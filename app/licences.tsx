export { LicencesScreen as default } from '../src/components/profile/LicencesScreen';
