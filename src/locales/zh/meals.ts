import type { meals as en } from '../en/meals';
import type { Translation } from '../translation';

export const meals: Translation<typeof en> = {
  title: '用餐',
  subtitle: '合作餐厅，企业支付',
  place: '用餐地点',
  placePlaceholder: '请选择地点',
  partySize: '用餐人数',
  addDiner: '增加一人',
  removeDiner: '减少一人',
  hours: '%{opening}–%{closing} 营业',
  alwaysOpen: '24 小时营业',
  perPerson: '/人',
  companyPays: '企业支付 %{price}',
  companyPaysUpTo: '共 %{total}，企业支付 %{price}',
  companyPaysIfApproved: '审批通过后企业支付 %{price}',
  book: '预订',
  bookLabel: '预订%{name}',
  prompt: { title: '想在哪里用餐？', message: '选择地点，查看附近的合作餐厅。' },
  empty: { title: '附近没有营业中的餐厅', message: '试试其他时间或地点。' },
  excess: {
    title: '超出餐标',
    summary: '%{name}，%{diners}共 %{total}，超出餐标 %{excess}。',
    payAtTable: '超出部分到店自付',
    payAtTableHint: '企业支付 %{companyPaid}，个人支付 %{travellerPaid}。',
    noApproval: '无需审批。',
    budgetApproval: '企业支付部分超出月度预算，仍需审批。',
    partyApproval: '用餐人数超标，仍需审批。',
    askApproval: '申请企业全额支付',
    askApprovalHint: '企业支付 %{total}，审批通过后才会预订。',
  },
};
