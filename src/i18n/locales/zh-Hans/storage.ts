export const storage = {
  readFailed: {
    title: '无法打开你的记录',
    body: '没有任何内容被更改或删除。请重试；如果仍然失败，请重启手机。',
  },
  newerVersion: { title: '请更新 Snapdue', body: '你的记录由较新版本保存。记录完好无损，更新后即可打开。' },
  writeFailed: { title: '无法保存更改', body: '手机存储空间可能已满。请清理空间，并在关闭 Snapdue 前重试。' },
  setAside: {
    title: '部分已保存的数据无法读取',
    body: '无法读取的内容已单独保留在手机上，其余记录均已正常打开。',
  },
};
