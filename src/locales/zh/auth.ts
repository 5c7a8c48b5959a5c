import type { auth as en } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof en> = {
  offline: '请连接网络后继续。',
  tagline: '商务出行，企业支付',
  email: {
    title: '登录',
    hint: '我们会向你的邮箱发送 6 位验证码，新用户也从这里开始。',
    label: '工作邮箱',
    placeholder: 'name@company.com',
    submit: '获取验证码',
    expired: '登录已失效，请重新登录。',
  },
  code: {
    title: '请查收邮件',
    hint: '验证码已发送至 %{email}，10 分钟内有效。',
    label: '6 位验证码',
    submit: '登录',
    resend: '重新获取验证码',
    resendIn: '%{seconds} 秒后可重新获取',
    resent: '新的验证码已发送',
    changeEmail: '更换邮箱',
  },
  setup: {
    title: '欢迎',
    hint: '%{email} 还未加入企业。',
    join: '加入企业',
    create: '创建企业',
    name: '你的姓名',
    inviteCode: '邀请码',
    inviteCodeHint: '请向差旅管理员索取。',
    companyName: '企业名称',
    companyNameHint: '你将成为差旅管理员，可以邀请同事加入。',
    submitJoin: '加入',
    submitCreate: '创建',
  },
  invitations: {
    title: '你收到了邀请',
    hint: '请确认这是你所在的企业，%{email} 只能加入一家企业。',
    role: '你的角色：%{role}',
    accept: '接受邀请',
    acceptNamed: '接受邀请：%{company}',
    showForm: '加入或创建其他企业',
    showInvitations: '返回邀请列表',
  },
  waiting: {
    title: '等待 %{company} 确认',
    hint: '使用个人邮箱加入须经管理员确认，通过后我们会发邮件到 %{email}。',
    refresh: '刷新状态',
    withdraw: '撤回申请',
  },
};
