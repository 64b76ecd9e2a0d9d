-- Keeps cars.listed_price_gbp equal to the price of the car's active listing, also after a change in the console.
CREATE FUNCTION copy_listed_price() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE cars
  SET listed_price_gbp = (SELECT price_gbp FROM listings WHERE car_id = cars.id AND status = 'active')
  WHERE id IN (OLD.car_id, NEW.car_id);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER listings_copy_price AFTER INSERT OR DELETE OR UPDATE OF car_id, status, price_gbp ON listings
FOR EACH ROW EXECUTE FUNCTION copy_listed_price();
--> statement-breakpoint
-- A check constraint cannot read another table, so triggers keep each car's year inside its model's years.
CREATE FUNCTION check_car_year() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM models WHERE id = NEW.model_id AND NEW.year NOT BETWEEN year_from AND year_to) THEN
    RAISE check_violation USING MESSAGE = format('year=%s is outside the years of model_id=%s', NEW.year, NEW.model_id);
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER cars_year_in_model_range BEFORE INSERT OR UPDATE OF year, model_id ON cars
FOR EACH ROW EXECUTE FUNCTION check_car_year();
--> statement-breakpoint
CREATE FUNCTION check_model_years() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM cars WHERE model_id = NEW.id AND year NOT BETWEEN NEW.year_from AND NEW.year_to) THEN
    RAISE check_violation
      USING MESSAGE = format('model slug=%s has cars outside the years %s to %s', NEW.slug, NEW.year_from, NEW.year_to);
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER models_years_cover_cars BEFORE UPDATE OF year_from, year_to ON models
FOR EACH ROW EXECUTE FUNCTION check_model_years();
--> statement-breakpoint
CREATE VIEW open_reports AS
SELECT
  reports.id AS report_id,
  reports.created_at,
  reports.reason,
  reporter.display_name AS reporter_name,
  reports.car_id,
  cars.year || ' ' || models.name AS car_title,
  cars.hidden AS car_hidden,
  reports.car_owner_id AS owner_id,
  owner.display_name AS owner_name
FROM reports
JOIN profiles reporter ON reporter.id = reports.reporter_id
JOIN profiles owner ON owner.id = reports.car_owner_id
LEFT JOIN cars ON cars.id = reports.car_id
LEFT JOIN models ON models.id = cars.model_id
WHERE reports.resolved_at IS NULL
ORDER BY reports.created_at;
