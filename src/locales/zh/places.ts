import type { places as en } from '../en/places';
import type { Translation } from '../translation';

export const places: Translation<typeof en> = {
  search: '机场、车站或商圈',
  recent: '最近使用',
  inCity: '%{city}的地点',
  failures: {
    denied: '未获得定位权限，请手动输入地点。',
    blocked: '定位权限已关闭。请手动输入地点，或前往设置开启。',
    unavailable: '无法获取当前位置。请确认已开启定位服务，或手动输入地点。',
  },
  openSettings: '前往设置',
  empty: '没有匹配的地点',
  emptyHint: '试试城市名，或附近的机场、车站、商圈。',
  metres: '%{distance}\u00a0米',
  searchAddress: '地址、机场或车站',
  currentLocation: '当前位置',
  city: '切换城市，当前为%{city}',
  booked: '我的行程',
  points: '可得 %{count} 积分',
  approximate: '大致位置',
  kinds: { airport: '机场', station: '火车站', district: '商圈', address: '地址' },
  labels: { home: '家', office: '公司' },
  saved: {
    add: '添加地址',
    remove: '删除该地址',
    edit: { home: '修改家的地址', office: '修改公司地址' },
    title: { home: '设置家的地址', office: '设置公司地址' },
  },
  pin: {
    open: '地图选点',
    set: '在地图上选点',
    marker: '这里',
    hint: '点按地图或拖动图钉，标出准确位置。',
    address: '地址（选填）',
    addressPlaceholder: '道路、楼宇或入口',
    confirm: '确认位置',
    back: '返回',
    unavailable: '地图加载失败，请直接输入地址。',
  },
  schedule: {
    now: '现在',
    later: '预约',
    date: '日期',
    time: '时间',
    periods: { morning: '上午', afternoon: '下午', evening: '晚上', night: '凌晨' },
  },
};
