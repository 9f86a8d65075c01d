import type { notifications as english } from '../en/notifications';
import type { Korean } from '../words';

export const notifications: Korean<typeof english> = {
  title: '알림',
  bell: '알림, 안 읽은 알림 {{unread}}개',
  unread: '안 읽음',
  readAll: '모두 읽음으로 표시',
  empty: '답변과 정비 시기, 예약 소식을 여기에 모아 드려요.',
  choose: '알림 설정',
  kinds: {
    answers: { name: '정비 상담', detail: '상담에 새 메시지가 왔을 때' },
    quotes: { name: '견적 검토', detail: '정비사가 견적 검토를 마쳤을 때' },
    maintenance: { name: '정비 시기', detail: '정비할 때가 되었을 때' },
    bookings: { name: '정비소 예약', detail: '예약이 접수, 확정, 취소되었을 때' },
    enquiries: { name: '정비소 문의', detail: '문의에 새 메시지가 왔을 때' },
    community: { name: '커뮤니티', detail: '내 글에 댓글이 달렸을 때' },
    reports: { name: '차량 정보 신고', detail: '신고가 처리되었을 때' },
  },
  permission: {
    unasked: '이 휴대폰에서는 아직 푸시 알림을 받지 않아요.',
    allow: '알림 켜기',
    refused: '휴대폰 설정에서 차근 알림이 꺼져 있어요.',
    openSettings: '설정 열기',
    unsupported: '푸시 알림은 휴대폰 앱으로 가요. 여기서는 종 모양 버튼에서 확인해 주세요.',
  },
};
