export const home = {
  search: '搜索',
  habits: '常用',
  startHabit: '开始%{name}，%{duration}',
  empty: {
    title: '还没有内容',
    body: '拍下车票、标签或取件通知，\n它就会变成倒计时、提醒或取件码。',
    photo: '拍照',
    voice: '语音',
    manual: '手动',
    offline: '拍照和语音需要联网，手动添加可离线使用。',
  },
};
