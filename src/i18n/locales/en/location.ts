export const location = {
  label: 'Location',
  choices: { current: 'Where I am now', saved: 'Saved location', none: 'No location' },
};
