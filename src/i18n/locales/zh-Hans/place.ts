export const place = {
  title: '地点',
  add: '添加地点',
  deleteName: '删除%{name}',
  noLocation: '未保存位置',
  hours: {
    today: '今天 %{ranges}',
    closedToday: '今天休息',
    allDayToday: '今天 24 小时营业',
    unlistedToday: '未注明今天的营业时间',
    closed: '休息',
    allDay: '24 小时营业',
    unlisted: '未注明',
  },
  empty: { title: '还没有地点', body: '拍下店门上的营业时间，下次路过时 Snapdue 会再告诉你。' },
};
