export const review = {
  title: 'Check and save',
  createManually: 'Create manually',
  itemTitle: 'Item %{index} of %{total}',
  remove: 'Remove',
  itemRemoved: 'Item removed',
  checkMedicine: 'Check the doses and times against the label before you save.',
  omitted: {
    one: '1 more item couldn’t be read and was left out.',
    other: '%{count} more items couldn’t be read and were left out.',
  },
  savedFromPhoto: 'Saved from this photo',
  badges: {
    countdown: 'Timer found',
    reminder: 'Date found',
    place: 'Place details',
    pickup: 'Parcel notice',
    none: 'Photo',
  },
};
