import type { support as en } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof en> = {
  title: '帮助与客服',
  statuses: { open: '待回复', answered: '已回复', closed: '已关闭' },
  contacts: {
    hotline: '拨打客服热线',
    email: '发送邮件',
    openFailed: '手机上没有可用的应用，请直接联系 %{address}。',
  },
  tickets: {
    title: '我的工单',
    seeAll: '查看全部',
    new: '新建工单',
    emptyTitle: '还没有工单',
    emptyMessage: '有问题可随时咨询企业差旅客服，回复会显示在这里并发送邮件。',
    offline: '恢复网络后将加载你的工单。',
    unread: '%{count} 条未读消息',
  },
  form: {
    subject: '主题',
    subjectPlaceholder: '简要概括问题',
    text: '问题描述',
    textHint: '企业差旅客服会在这里回复，并邮件通知你。',
    order: '关联订单（选填）',
    orderTitle: '选择要咨询的订单',
    orderHint: '客服可以查看该订单。',
    removeOrder: '取消关联订单',
    noOrders: '你还没有订单',
    submit: '提交工单',
  },
  thread: {
    title: '工单',
    message: '消息',
    placeholder: '输入消息',
    send: '发送',
    staffAuthor: '%{name} · 客服',
    awaitingReply: '客服回复后，我们会通过消息和邮件通知你。',
    close: '关闭工单',
    closeTitle: '关闭该工单？',
    closeMessage: '对话记录会保留，可随时重新打开。',
    closed: '工单已关闭。',
    reopen: '重新打开',
    order: '订单 %{reference}',
    traveller: '出行人',
    confirmationNumber: '确认号',
    price: '价格',
    openOrder: '查看订单详情',
  },
  inbox: {
    title: '客服工作台',
    imminent: '24 小时内出行',
    waiting: '已等待 %{duration}',
    waitingDays: '已等待 %{count} 天',
    justNow: '刚刚提交',
    empty: { open: '没有待回复的工单', answered: '没有已回复的工单', closed: '没有已关闭的工单' },
    emptyMessage: '同事的工单会实时显示在这里。',
  },
  settings: {
    note: '全体员工可在“帮助与客服”中看到，留空则不显示。',
    hotline: '客服热线',
    email: '客服邮箱',
    inboxNote: '工单由客服回复，未设客服时由管理员回复。',
  },
  order: { help: '联系客服', helpNote: '咨询该订单的相关问题' },
  rating: {
    order: {
      prompt: '本次体验如何？',
      sheetTitle: '评价订单',
      readOnlyTitle: '出行人评价',
      commentHint: '差旅管理员可以看到评价和你的姓名。',
    },
    ticket: {
      prompt: '对本次服务满意吗？',
      sheetTitle: '评价服务',
      readOnlyTitle: '员工评价',
      commentHint: '客服和差旅管理员可以看到评价和你的姓名。',
    },
    own: '我的评价',
    edit: '修改评价',
    stars: '%{count} 星',
    scores: { veryPoor: '很差', poor: '较差', fair: '一般', good: '满意', excellent: '非常满意' },
    comment: '评价内容（选填）',
    submit: '提交评价',
    sent: '感谢你的评价',
  },
  ratings: {
    tickets: '客服满意度',
    lowestFirst: '按评分从低到高',
    average: '%{score} 分，满分 5 分',
    ratingCount: '%{count} 次评分',
    commentCount: '%{count} 条评论',
    withComments: '有评论',
    emptyTitle: '还没有评价',
    emptyMessage: '订单完成后，出行人即可评价。',
    noComments: '还没有评论',
  },
  help: {
    title: '常见问题',
    search: '搜索问题',
    emptyTitle: '没有找到相关解答',
    emptyMessage: '换个关键词试试，或提交工单。',
    answers: {
      refund: {
        question: '如何退票或取消订单？',
        answer:
          '在“订单”中打开该订单申请退订。确认前会显示供应商的手续费，供应商确认前订单仍然有效。扣除手续费后的退款将退回企业。',
      },
      change: {
        question: '机票、火车票可以改签吗？酒店可以变更吗？',
        answer:
          '可以，在订单详情中点击“改签”或“变更”，确认前会显示手续费和差价。城市不能更换，火车票只能改签一次。用车和用餐不能修改，请取消后重新预订。',
      },
      disruption: {
        question: '航班延误或取消怎么办？',
        answer:
          '起飞时间变动时我们会通知你。如供应商取消，费用将全额退回企业，你可以重新预订。需要协助时请从订单提交工单，24 小时内出行的工单会排在最前。',
      },
      policy: {
        question: '超标可以预订吗？',
        answer:
          '可以，需填写超标原因并通过审批。审批通过前不会预订或占位，价格可能变动，也可能售罄。你的差旅标准可在“我的”中查看。',
      },
      approval: {
        question: '我的申请由谁审批？要多久？',
        answer:
          '审批人及审批顺序见“我的差旅标准”。某一步 4 小时未处理会提醒管理员，管理员可代为审批。订单申请在行程开始时失效，此前可随时撤回。',
      },
      processing: {
        question: '订单为什么一直在处理中？',
        answer:
          '供应商尚未返回结果。请勿重复预订，我们会持续查询并自动更新订单。如预订失败，不会产生费用，已用积分将退回。',
      },
      payment: {
        question: '需要我自己垫付吗？',
        answer: '在这里预订的订单均由企业支付。只有用餐超标时，你可以选择到店自付超出部分，免去超额审批。',
      },
      trip: {
        question: '必须先提交出差申请吗？',
        answer:
          '取决于企业的差旅标准。如有要求，你需要一份已通过的出差申请，出行人包含你，并覆盖订单的城市和日期。取消出差申请不会自动取消其中的订单。',
      },
      waitlist: {
        question: '火车票候补是怎么回事？',
        answer: '候补成功前不产生费用，可随时免费取消。发车时仍未候补成功，订单将自动取消，已用积分会退回。',
      },
      claim: {
        question: '个人垫付的费用如何报销？',
        answer:
          '新建报销单，逐项填写费用并上传发票或票据。审批通过后由财务付款到你的收款账户。企业已支付的订单可以计入报销单，但不会再付款给你。',
      },
      points: {
        question: '积分如何获得和使用？',
        answer:
          '符合差标的订单，每比差标节省满 ¥10 得 1 积分。100 积分抵 ¥1，最多可抵订单金额的一半。退订后将扣回获得的积分，并退回已用积分。',
      },
      documents: {
        question: '预订需要什么证件？',
        answer:
          '机票和火车票需要手机号，以及身份证、护照或港澳台居民通行证；国际航班须使用护照。可在“我的”中添加出行人信息。',
      },
      offline: {
        question: '没有网络时可以做什么？',
        answer:
          '可以查看本机已加载的订单、行程和这些常见问题。查询、预订、退订和工单需要联网，恢复网络后不会自动替你提交。',
      },
    },
  },
};
