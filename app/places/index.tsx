export { PlaceListScreen as default } from '../../src/components/place/PlaceListScreen';
