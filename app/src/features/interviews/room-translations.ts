import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  applicant: '応募者',
  localVideo: '自分の映像',
  remoteVideo: '相手の映像',
  rejoin: '再試行',
  joinHere: 'この端末で参加する',
  joinAudioOnly: '音声のみで参加する',
  openSettings: '設定を開く',
  allowOnPhone: '端末の設定で、このアプリにカメラとマイクの使用を許可してください。',
  allowInBrowser:
    'アドレスバー左のアイコンからサイトの設定を開き、カメラとマイクを「許可」にしてください。',
  controls: {
    mute: 'ミュート',
    unmute: 'ミュート解除',
    stopVideo: 'ビデオ停止',
    startVideo: 'ビデオ開始',
    resume: '履歴書',
    leave: '退出',
  },
  status: {
    waiting: '{{name}}さんの入室を待っています',
    connecting: '接続中…',
    reconnecting: '再接続中…',
    peerMuted: '相手はミュート中です',
    peerCameraOff: '相手のカメラはオフです',
  },
  messages: {
    room_not_open: { title: 'まだ入室できません', body: '{{time}} から入室できます。' },
    room_open: { title: '入室できます', body: '入室すると、カメラとマイクがオンになります。' },
    room_closed: {
      title: 'この面談は終了しました',
      body: '続きのご連絡は、チャットをご利用ください。',
    },
    room_occupied: {
      title: 'ほかのスタッフが入室しています',
      body: '参加できるスタッフは1名です。そのスタッフが退出すると入室できます。',
    },
    cancelled: {
      title: 'この面談はキャンセルされました',
      body: '新しい日程は、チャットで相談できます。',
    },
    replaced: {
      title: '別の画面で入室しました',
      body: 'ほかの端末またはタブから入室したため、この画面の通話を終了しました。',
    },
    permission_denied: {
      title: 'カメラとマイクを許可してください',
      body: '映像と音声を相手に届けるために使用します。このアプリが面談を録画することはありません。',
    },
    device_unavailable: {
      title: 'カメラまたはマイクを使えません',
      body: '機器が接続されているか、ほかのアプリが使用していないかをご確認ください。',
    },
    join_failed: {
      title: '入室できませんでした',
      body: '通信環境を確認して、もう一度お試しください。',
    },
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  applicant: 'Applicant',
  localVideo: 'Your video',
  remoteVideo: 'Their video',
  rejoin: 'Try again',
  joinHere: 'Join on this device',
  joinAudioOnly: 'Join with audio only',
  openSettings: 'Open settings',
  allowOnPhone: 'In your device’s settings, allow this app to use the camera and microphone.',
  allowInBrowser:
    'Open the site settings from the icon at the left of the address bar, and set Camera and Microphone to Allow.',
  controls: {
    mute: 'Mute',
    unmute: 'Unmute',
    stopVideo: 'Stop video',
    startVideo: 'Start video',
    resume: 'Résumé',
    leave: 'Leave',
  },
  status: {
    waiting: 'Waiting for {{name}} to join',
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    peerMuted: 'They’re muted',
    peerCameraOff: 'Their camera is off',
  },
  messages: {
    room_not_open: { title: 'Room not open yet', body: 'You can join from {{time}}.' },
    room_open: { title: 'The room is open', body: 'Joining turns on your camera and microphone.' },
    room_closed: { title: 'This interview has ended', body: 'You can follow up in chat.' },
    room_occupied: {
      title: 'A colleague is already in the room',
      body: 'One staff member can take part. You can join once they leave.',
    },
    cancelled: {
      title: 'This interview was cancelled',
      body: 'You can agree on a new time in chat.',
    },
    replaced: {
      title: 'You joined somewhere else',
      body: 'The call moved to another device or tab, so it ended here.',
    },
    permission_denied: {
      title: 'Allow the camera and microphone',
      body: 'They let the other person see and hear you. This app never records an interview.',
    },
    device_unavailable: {
      title: 'No camera or microphone available',
      body: 'Check that they’re connected and that no other app is using them.',
    },
    join_failed: { title: 'Couldn’t join', body: 'Check your connection and try again.' },
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    room: typeof ja;
  }
}

export const useRoomTranslation = registerTranslations('room', { ja, en });
