export const search = {
  title: '搜索',
  placeholder: '标题、取件码、地点或备注',
  clear: '清除搜索内容',
  groups: { pickups: '取件', reminders: '提醒', places: '地点', countdowns: '倒计时' },
  collected: '已取件',
  start: { title: '搜索全部内容', body: '搜索你的提醒、倒计时、取件和地点。' },
  noResults: { title: '没有找到结果', body: '请检查输入，或减少关键词。' },
};
