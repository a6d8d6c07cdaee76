export const about = {
  consent: {
    collection: '사용 통계 수집·이용에 동의해요',
    overseasTransfer: '사용 통계의 국외(미국) 이전에 동의해요',
    both: '둘 다 동의한 경우에만 보내요. 급여와 날짜는 절대 보내지 않아요.',
    unset: '이 버전에는 통계 서버가 없어서 동의해도 아무것도 보내지 않아요.',
    items: '수집 항목',
    itemsText: '임의로 만든 식별자, 앱·화면·탁상시계를 연 기록, 첫 설정 완료와 위젯 사용 여부',
    purpose: '이용 목적',
    purposeText: '많이 쓰는 기능을 파악하고 개선',
    transfer: '국외 이전',
    transferText: '앱을 사용하는 동안 암호화된 통신으로 미국에 전송',
    recipient: '받는 곳',
    retention: '보유 기간',
    notSet: '이 버전에는 없음',
    refusal: '거부 방법',
    refusalText:
      '체크하지 않거나 나중에 앱 정보에서 해제하면 돼요. 거부해도 모든 기능을 쓸 수 있어요.',
  },
  about: {
    device: '이 기기에만 저장해요',
    deviceText:
      '급여, 날짜, 설정은 이 기기에만 있어요. 회원가입도 광고도 없어요. 기기를 바꿀 때는 설정에서 백업 파일을 만들어 새 기기에서 복원해 주세요.',
    limits: '계산에 넣지 않은 것',
    limitsText:
      '금액은 세금과 4대 보험료를 떼기 전이에요. 결근, 근속에서 빠지는 휴직, 운용 수익, 회사별 규정은 반영하지 않아요. 실제 금액은 급여명세서와 회사의 계산을 확인해 주세요.',
    fonts: '글꼴',
    fontsText:
      'Nunito(© 2014 The Nunito Project Authors)와 Space Mono(© 2016 The Space Mono Project Authors)는 SIL Open Font License 1.1, Material Design Icons(Pictogrammers)는 Apache License 2.0을 따라요.',
    install: '홈 화면에 추가하기',
    installText:
      '아이폰은 Safari의 공유 버튼에서 ‘홈 화면에 추가’를, 안드로이드와 컴퓨터는 브라우저 메뉴에서 ‘설치’를 눌러 주세요. 인터넷 없이도 열려요.\n\nSafari는 7일 동안 열지 않은 사이트의 데이터를 지우지만 홈 화면 앱은 그대로 둬요. 아이폰의 홈 화면 앱은 빈 상태로 시작하니, 설정에서 백업하고 추가한 뒤 복원해 주세요.',
  },
  web: {
    newBuild: '새 버전이 준비됐어요.',
    restart: '다시 시작',
    storageRisk: '브라우저가 기록을 지울 수 있어요. 백업하고 홈 화면에 추가해 두세요.',
    howToKeep: '방법 보기',
  },
};
