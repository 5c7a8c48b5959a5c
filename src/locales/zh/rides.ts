import type { rides as en } from '../en/rides';
import type { Translation } from '../translation';

export const rides: Translation<typeof en> = {
  title: '用车',
  subtitle: '多平台比价，即时叫车',
  pickup: '上车点',
  dropOff: '目的地',
  pickupPlaceholder: '从哪里出发？',
  dropOffPlaceholder: '要去哪里？',
  marker: '%{label}：%{place}',
  route: '%{distance} · 约 %{duration}',
  seats: '可乘 %{count} 人',
  wait: '%{duration}接驾',
  request: '叫车',
  requestAtPrice: '叫车 %{price}',
  estimate: '以上为预估价，企业按实际车费支付。',
  prompt: { title: '选择用车路线', message: '选择上车点和目的地，即可比较各平台报价。' },
  empty: { title: '该路线暂无可用车辆', message: '请稍后重试，或更换上车点。' },
};
