-- Up Migration

-- A name such as "정규반 (보강 포함)" used to override the owner's switch. The switch was not
-- stored, so only courses whose name gives no other reason to be irregular are restored.
UPDATE courses SET is_regular = true
FROM academies,
  (VALUES ('(보강|보충|특강) ?(수업)? ?(미?포함|무료|별도|없음)')) AS included (pattern)
WHERE academies.id = courses.academy_id AND academies.course_source = 'owner'
  AND NOT courses.is_regular
  AND courses.monthly_fee_krw BETWEEN 30001 AND 3000000
  AND courses.name ~ pattern
  AND regexp_replace(courses.name, pattern, '', 'g')
      !~ '특강|방학|단기|캠프|체험|원데이|보강|보충|추가|할인|개월|[0-9] ?주 ?(과정|완성|코스)';
