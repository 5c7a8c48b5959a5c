import type { locator as en } from '../en/locator';
import type { Translation } from '../translation';

export const locator: Translation<typeof en> = {
  city: '城市',
  prompt: '请选择城市',
  promptHint: '查看当天在当地、抵达或离开的员工及联系方式。每次查询都会记入操作日志。',
  empty: '当天没有员工在该城市',
  emptyHint: '该城市当天没有已通过的行程、机票、火车票或酒店订单。',
  export: '导出',
  presences: { staying: '在当地', arriving: '当天抵达', leaving: '当天离开', passing: '当天往返' },
  noBooking: '根据行程推算，当天没有票务或酒店订单。',
  noMobile: '未填写手机号',
  callHotel: '联系酒店',
};
