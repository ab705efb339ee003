-- Up Migration

-- Subtracts each owner's review of their own academy from the stored counts.
CREATE TEMPORARY TABLE owner_reviews AS
SELECT post.academy_id, post.rating
FROM academy_members AS member
JOIN academy_accounts AS account ON account.id = member.account_id
JOIN posts AS post ON post.author_id = member.user_id AND post.academy_id = account.academy_id
WHERE post.kind = 'review' AND post.hidden_at IS NULL;

UPDATE post_counts SET rating_counts[review.rating] = rating_counts[review.rating] - 1
FROM owner_reviews AS review WHERE review.academy_id = post_counts.academy_id;

UPDATE academies SET review_count = review_count - 1, rating_sum = rating_sum - review.rating
FROM owner_reviews AS review WHERE review.academy_id = academies.id;

DROP TABLE owner_reviews;
