export { PrivacyScreen as default } from '../src/components/profile/PrivacyScreen';
