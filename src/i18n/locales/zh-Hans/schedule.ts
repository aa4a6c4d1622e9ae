export const schedule = {
  view: '日历视图',
  views: { day: '日', week: '周', month: '月' },
  previous: { day: '前一天', week: '上一周', month: '上个月' },
  next: { day: '后一天', week: '下一周', month: '下个月' },
  calendar: '日历',
  hasEntries: '有日程',
  emptyDay: '没有安排',
  addReminder: '添加提醒',
  filters: '筛选',
  hideCompletedReminders: '隐藏已完成的提醒',
  hideCompletedCountdowns: '隐藏已完成的倒计时',
};
