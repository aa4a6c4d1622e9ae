export { PickupListScreen as default } from '../../src/components/pickup/PickupListScreen';
