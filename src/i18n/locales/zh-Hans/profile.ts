export const profile = {
  overline: '你的记录只保存在这部手机上',
  stats: {
    reminders: { one: '提醒', other: '提醒' },
    pickups: { one: '取件', other: '取件' },
    places: { one: '地点', other: '地点' },
  },
  appearance: '外观',
  themes: { light: '浅色', dark: '深色', system: '跟随系统' },
  cameraButton: '相机按钮',
  positions: { left: '左侧', centre: '居中', right: '右侧' },
  timerLimit: '同时计时',
  timerLimitValue: '最多 %{count} 个',
  language: '语言',
  languages: { system: '跟随系统', en: 'English', 'zh-Hans': '简体中文' },
  yourData: '你的数据',
  about: '关于',
  version: '版本',
  privacy: {
    title: '隐私',
    headline: '无需账号，线上不留存任何内容。',
    permissions: '在设置中管理权限',
    leaves: '会离开手机的内容',
    stays: '只留在手机上的内容',
    photos: {
      title: '你让 Snapdue 识别的照片',
      body: '去除位置和相机信息的缩小副本，会连同你的语言和拍摄时间发送到 Snapdue 的服务器。只识别一次，不会保留。',
    },
    speech: {
      title: '录音时的语音',
      body: '你的语音会发送到同一台服务器转成文字。服务器不保留声音，也不保留文字。',
    },
    address: {
      title: '你的网络地址',
      body: '和所有服务器一样，Snapdue 的服务器能看到请求来自哪里，并以此防止滥用。不会发送姓名或设备标识。',
    },
    records: {
      title: '你保存的一切',
      body: '倒计时、提醒、地点、取件及其照片。只有你导出备份，或开启了 iPhone 自带的备份时，它们才会被复制。',
    },
    location: {
      title: '你的位置',
      body: '只在 Snapdue 打开时读取，并在手机上与你的地点和取件点比对。不会记录你的行踪。',
    },
  },
  licences: {
    title: '开源许可',
    intro: 'Snapdue 基于以下开源项目构建。点按名称可查看项目及其许可。',
    groups: { design: '字体和图标', app: '应用内', server: '服务器端' },
  },
};
