export const storage = {
  storage: {
    saved: '저장했어요',
    notSaved: '저장하지 못했어요. 화면 맨 위에서 다시 시도해 주세요.',
    saveFailed: '기기에 저장하지 못했어요. 앱을 닫기 전까지는 입력한 내용이 남아 있어요.',
    readFailed: '저장된 데이터를 읽지 못했어요. 새로 시작해도 기존 데이터는 따로 보관해요.',
    advancedReset: '퇴직금 상세 설정을 읽지 못해 초기화했어요. 다시 입력해 주세요.',
    newerTitle: '앱을 업데이트해 주세요',
    newerBody:
      '더 새로운 버전에서 저장한 데이터예요. 그대로 보관 중이니 업데이트하면 열 수 있어요.',
  },
};
