import type { companyOrders as en } from '../en/company-orders';
import type { Translation } from '../translation';

export const companyOrders: Translation<typeof en> = {
  search: '出行人、订单号或地点',
  emptyMessage: '全体员工的订单都会显示在这里。',
  noMatchMessage: '请检查输入，或更换状态和类型。',
  booking: {
    action: '代员工预订',
    choose: '选择出行人',
    banner: '正在为 %{name} 预订',
    booked: '已为 %{name} 预订',
    waitlisted: '已为 %{name} 提交候补',
    limit: '出行人差标：%{limit}',
    rules: '代订须知',
    policyTitle: '按员工的差标和审批人执行',
    policyNote: '超标订单须经审批，代订人不能自行审批。',
    documentsTitle: '使用员工本人的证件',
    documentsNote: '预订机票和火车票前，须由员工先填写证件。',
    pointsTitle: '积分归员工所有',
    pointsNote: '积分仅限员工本人使用。',
    noticeTitle: '员工会收到通知',
    noticeNote: '订单将显示在员工的订单列表中，并注明代订人。',
    pointsEarned: '%{name} 获得 %{points} 积分',
  },
  blockers: {
    shared_trip_required: '只能在共同行程的城市和日期范围内为 %{name} 预订。',
    trip_required: '%{name} 须先有覆盖这些城市和日期的出差申请，并通过审批。',
    traveller_details_required: '请先让 %{name} 填写手机号和出行证件。',
    passport_required: '请先让 %{name} 填写手机号和护照。',
  },
};
