export const review = {
  title: '确认并保存',
  createManually: '手动创建',
  itemTitle: '第 %{index} 项，共 %{total} 项',
  remove: '移除',
  itemRemoved: '已移除该项',
  checkMedicine: '保存前，请对照药品标签核对剂量和时间。',
  omitted: { one: '另有 1 项无法识别，已略过。', other: '另有 %{count} 项无法识别，已略过。' },
  savedFromPhoto: '由这张照片保存',
  badges: {
    countdown: '找到计时',
    reminder: '找到日期',
    place: '地点信息',
    pickup: '取件通知',
    none: '照片',
  },
};
