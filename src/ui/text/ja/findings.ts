export const findings = {
  finding: {
    block: '接種不可：{{title}}',
    warn: '警告：{{title}}',
    from: '{{day}}から接種できます。',
    kind: {
      'no-rule': {
        title: '該当するルールがありません',
        text: '{{antigens}}の年齢と間隔は確認できていません。',
      },
      'too-young': { title: '対象年齢に達していません', text: 'この接種の対象は{{age}}からです。' },
      'too-old': {
        title: '対象年齢を過ぎています',
        text: 'この接種の上限は{{age}}で、最終日は{{day}}でした。',
      },
      'too-soon': {
        title: '{{otherDoseNumber}}回目からの間隔が不足',
        text: '{{otherDoseNumber}}回目は{{gap}}前の{{day}}です。日付の差は{{needed}}以上必要です。',
      },
      'too-close-to-later': {
        title: '後の接種との間隔が不足',
        text: 'この接種を数えると、{{day}}の接種までの日付の差は{{gap}}です。{{needed}}以上必要です。',
      },
      'live-spacing': {
        title: '生ワクチンどうしの間隔が不足',
        text: '{{day}}の{{product}}との日付の差は{{gap}}です。{{needed}}以上必要です。',
      },
      'same-day': {
        title: '同じ日に接種済み',
        text: 'この日付で{{antigens}}の接種が記録されています。',
      },
      'series-complete': {
        title: '規定回数を接種済み',
        text: '{{antigens}}は{{maxDoses}}回で完了です。',
      },
      'season-complete': {
        title: '今シーズンは接種済み',
        text: '{{antigens}}は1シーズン{{maxDoses}}回までです。',
      },
      'product-change': {
        title: 'これまでと違う製品',
        text: '{{product}}で開始しています。原則として同じ製品を使います。',
      },
      'product-not-allowed': {
        title: '対象外の製品',
        text: '{{antigens}}のルールでは、この患者・この回には使えません。',
      },
      expired: {
        title: '有効期限切れ',
        text: '有効期限は{{day}}でした。別のワクチンを使ってください。',
      },
      recalled: {
        title: '回収対象のロット',
        text: 'ロット{{lot}}は回収対象です。取り分けて、別のワクチンを使ってください。',
      },
      'begins-with-recalled': {
        title: '回収対象の可能性',
        text: '{{lot}}は回収対象の{{recalledLot}}で始まっています。ラベルと照合してください。',
      },
      'future-date': { title: '未来の日付', text: '記録は接種した日以降に行ってください。' },
      'before-birth': { title: '生年月日より前の日付', text: '日付と患者を確認してください。' },
      'history-not-loaded': {
        title: '接種歴が未取得',
        text: '過去の接種とアレルギーが不明です。母子健康手帳で確認し、回数を入力してください。',
      },
      'unknown-earlier-product': {
        title: '数えていない接種があります',
        text: 'この端末に登録のない製品です。母子健康手帳で確認してください。',
      },
    },
  },
};
