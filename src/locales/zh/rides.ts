import type { rides as en } from '../en/rides';
import type { Translation } from '../translation';

export const rides: Translation<typeof en> = {
  title: '用车',
  pickup: '上车点',
  dropOff: '目的地',
  pickupPlaceholder: '从哪里出发？',
  dropOffPlaceholder: '要去哪里？',
  marker: '%{label}：%{place}',
  route: '%{distance} · 约 %{duration}',
  seats: '可乘 %{count} 人',
  wait: '%{duration}接驾',
  requestAtPrice: '叫车 %{price}',
  estimate: '以上为预估价，企业按实际车费支付。',
  empty: { title: '该路线暂无可用车辆', message: '请稍后重试，或更换上车点。' },
  subtitle: '多平台比价，企业支付',
  locating: '正在定位…',
  approximate: '定位为大致位置，司机以文字地址为准。',
  movePin: '调整%{label}的位置',
  showMap: '显示地图',
  hideMap: '查看更多车型',
  callDriver: '联系司机',
  airportPickup: {
    title: '接机',
    view: '查看接机订单',
    book: '预约接机',
    summary: '%{airport}上车，航班延误自动顺延',
    flight: '%{number}，%{time} 到达',
    hint: '航班落地 30 分钟后用车，延误自动顺延。',
  },
  status: {
    scheduled: '%{time} 用车，出发前将显示司机信息。',
    followsFlight: '%{time} 用车，随航班 %{number} 自动顺延。',
    pickup: '预计 %{time} 到达上车点',
    arrival: '预计 %{time} 到达目的地',
  },
};
