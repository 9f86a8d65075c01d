import type { photos as english } from '../en/photos';
import type { Korean } from '../words';

export const photos: Korean<typeof english> = {
  add: '사진 추가',
  addCounted: '사진 추가, {{most}}장 중 {{added}}장',
  take: '사진 찍기',
  choose: '앨범에서 고르기',
  photo: '사진',
  open: '{{number}}번째 사진 보기',
  remove: '{{number}}번째 사진 빼기',
  retry: '{{number}}번째 사진을 올리지 못했어요. 다시 시도',
  sending: '{{number}}번째 사진 올리는 중',
  tooMany: '앞의 {{most}}장만 추가했어요.',
  notAPicture: '사진으로 열 수 없는 파일이에요.',
  unavailable: '사진을 불러오지 못했어요',
  viewer: { previous: '이전 사진', next: '다음 사진', zoomIn: '확대', zoomOut: '축소', turn: '회전' },
  refused: {
    title: '카메라 권한이 꺼져 있어요',
    message: '설정에서 카메라를 허용하거나, 찍어 둔 사진을 골라 주세요.',
    openSettings: '설정 열기',
  },
  errors: {
    photo_unreadable: '사진이 손상됐어요. 다시 찍어 주세요.',
    photo_unavailable: '보관 기간이 지난 사진이 있어요. 빼고 다시 추가해 주세요.',
    photo_too_large: '사진은 15MB, 5,000만 화소까지 올릴 수 있어요.',
    photo_unsupported: 'JPEG, PNG, WebP 사진만 올릴 수 있어요.',
  },
};
