import type { flights as en } from '../en/flights';
import type { Translation } from '../translation';

export const flights: Translation<typeof en> = {
  title: '机票',
  subtitle: '国内、国际及港澳台',
  cabin: '舱位',
  submit: '查询机票',
  changeTitle: '选择改签航班',
  count: '%{count} 个航班',
  fareCount: '%{count} 个报价',
  bookLabel: '预订 %{flight}，%{price}，%{policy}',
  terms: {
    baggage: '托运行李 %{weight} 公斤',
    noBaggage: '无免费托运行李',
    freeRefund: '当前可免费退票',
    refundFee: '退票费 %{fee} 起',
    noRefund: '不可退票',
  },
  seatsLeft: '仅剩 %{count} 张',
  filters: {
    airline: '航空公司',
    departureAirport: '出发机场',
    arrivalAirport: '到达机场',
    apply: '查看 %{count} 个航班',
    applyCabin: '查看航班',
    empty: '没有符合筛选条件的航班',
  },
};
