export const location = {
  label: '位置',
  choices: { current: '我现在的位置', saved: '已保存的位置', none: '不设位置' },
};
