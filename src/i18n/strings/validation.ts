import type { ValidationCode } from '@lintel/domain';

import { defineStrings } from '../defineStrings';

/** Codes that forms add to those of the domain's schemas. */
type FormCode =
  | 'invalid'
  | 'floor_above_building'
  | 'floor_range_reversed'
  | 'invalid_room_count'
  | 'pattern_repeats'
  | 'room_number_taken';

export const validation = defineStrings<Record<ValidationCode | FormCode, string>>({
  en: {
    invalid: 'Check this value.',
    required: 'Fill this in.',
    invalid_character: 'This has a character that cannot be saved. Type it again.',
    name_too_long: 'Use at most {{nameLength}} characters.',
    note_too_long: 'Use at most {{noteLength}} characters.',
    room_number_too_long: 'A room number has at most {{roomNumberLength}} characters.',
    invalid_amount: 'Enter an amount such as 3000 or 1150.50.',
    amount_too_large: 'The amount can be at most {{amount}}.',
    invalid_area: 'Enter an area above 0, up to {{areaM2}} m².',
    invalid_floor: 'Enter a whole number from 1 to {{floors}}.',
    invalid_occupants: 'Enter 1 to {{occupants}} people.',
    invalid_date: 'Choose a date from 1950 to 2199.',
    invalid_time_zone: 'Choose a time zone from the list.',
    invalid_phone: 'Enter a full phone number. Start a foreign one with + and its country code.',
    invalid_email: 'Enter an e-mail address such as name@example.com.',
    invalid_resident_id: 'A resident ID has 18 characters: 17 digits, then a digit or X.',
    invalid_passcode: 'A passcode has six digits and is not an easy sequence.',
    end_not_after_start: 'The end date must be after the start date.',
    lease_too_long: 'A term can be at most {{leaseTermMonths}} months.',
    invalid_visitor_duration: 'Choose 1 to {{visitorHours}} hours.',
    too_many_rooms: 'Add at most {{roomsPerBulkAdd}} rooms at a time.',
    consent_required: 'Record the holder’s consent first.',
    floor_above_building: 'The building has no such floor.',
    floor_range_reversed: 'This cannot be below the starting floor.',
    invalid_room_count: 'Enter a whole number, 1 or more.',
    pattern_repeats: 'This gives two rooms the same number. Include {floor} and {nn}.',
    room_number_taken: 'This building already has a room with that number.',
  },
  zh: {
    invalid: '请检查此项。',
    required: '请填写此项。',
    invalid_character: '含有无法保存的字符，请重新输入。',
    name_too_long: '最多 {{nameLength}} 个字。',
    note_too_long: '最多 {{noteLength}} 个字。',
    room_number_too_long: '房号最多 {{roomNumberLength}} 个字符。',
    invalid_amount: '请输入金额，例如 3000 或 1150.50。',
    amount_too_large: '金额不能超过 {{amount}}。',
    invalid_area: '面积须大于 0，且不超过 {{areaM2}} m²。',
    invalid_floor: '请输入 1 到 {{floors}} 的整数。',
    invalid_occupants: '入住人数为 1 到 {{occupants}} 人。',
    invalid_date: '请选择 1950 年至 2199 年之间的日期。',
    invalid_time_zone: '请从列表中选择时区。',
    invalid_phone: '请输入完整的手机号。境外号码请以 + 和国家区号开头。',
    invalid_email: '请输入邮箱，例如 name@example.com。',
    invalid_resident_id: '身份证号为 18 位：17 位数字，末位为数字或 X。',
    invalid_passcode: '开门密码为 6 位数字，且不能过于简单。',
    end_not_after_start: '到期日须晚于起租日。',
    lease_too_long: '单个租期最长 {{leaseTermMonths}} 个月。',
    invalid_visitor_duration: '时长为 1 到 {{visitorHours}} 小时。',
    too_many_rooms: '一次最多添加 {{roomsPerBulkAdd}} 间。',
    consent_required: '请先取得本人同意。',
    floor_above_building: '该楼栋没有这一层。',
    floor_range_reversed: '不能低于起始楼层。',
    invalid_room_count: '请输入不小于 1 的整数。',
    pattern_repeats: '此规则会产生重复房号，请包含 {floor} 和 {nn}。',
    room_number_taken: '该楼栋已有相同的房号。',
  },
});
