- headword: action en justice
  domain: procedure
  minLevel: 4
  plain: Possibilité de s'adresser à un tribunal pour qu'il dise si l'on a raison.
  licence: Droit de soumettre une prétention à un juge pour qu'il statue sur son bien-fondé. Il suppose un intérêt et, lorsque la loi le réserve à certains, une qualité.
  master: Droit processuel distinct du droit substantiel invoqué comme de la demande qui l'exerce, selon l'analyse de Motulsky. Son défaut se sanctionne par une fin de non-recevoir, sans examen du fond ; son exercice n'est fautif qu'en cas d'abus.
  articles: [cpc 30, cpc 31]
  related: [action publique, prescription extinctive]
- headword: compétence
  domain: procedure
  minLevel: 4
  plain: Pouvoir donné à un tribunal de s'occuper de certaines affaires, selon leur nature et leur lieu.
  licence: Aptitude d'une juridiction à connaître d'un litige, en raison de la matière et du territoire. En principe, le demandeur saisit le tribunal du lieu où demeure le défendeur.
  master: Part du contentieux attribuée à une juridiction, à distinguer de son pouvoir juridictionnel. Elle se conteste par une exception soulevée avant toute défense au fond, qui désigne le juge revendiqué ; les clauses territoriales ne valent, en droit interne, qu'entre commerçants.
  otherSenses:
    - domain: administrative
      text: Aptitude légale d'une autorité à prendre un acte, dans une matière, sur un territoire et pendant une période donnés.
  articles: [cpc 33, cpc 42]
  related: [Tribunal des conflits]
- headword: jugement
  domain: procedure
  minLevel: 1
  plain: Décision que prend un tribunal à la fin d'un procès, pour dire qui a raison.
  licence: Décision rendue par une juridiction, spécialement par un tribunal du premier degré. Elle comprend des motifs, qui l'expliquent, et un dispositif, qui tranche.
  master: Acte juridictionnel motivé, qui dessaisit le juge de ce qu'il tranche et a la force probante d'un acte authentique. Il ne s'attaque que par les voies de recours ; depuis 2020, les décisions civiles de première instance sont en principe exécutoires à titre provisoire.
  articles: [cpc 455, cpc 480]
  related: [appel, autorité de la chose jugée]
- headword: appel
  domain: procedure
  minLevel: 2
  plain: Demande faite à d'autres juges de rejuger toute l'affaire, quand on conteste la première décision.
  licence: Voie de recours ordinaire par laquelle une juridiction du second degré rejuge l'affaire en fait et en droit. En matière civile contentieuse, le délai est en principe d'un mois.
  master: Recours en réformation ou en annulation, qui réalise le double degré de juridiction. Son effet dévolutif se limite aux chefs critiqués ; voie d'achèvement maîtrisée, il admet les moyens et pièces nouveaux, mais en principe pas les prétentions nouvelles.
  articles: [cpc 542, cpc 538]
  contrasts: [pourvoi en cassation]
  related: [jugement]
- headword: pourvoi en cassation
  domain: procedure
  minLevel: 4
  plain: Dernier recours, qui demande aux plus hauts juges de vérifier que la loi a été bien appliquée, sans réexaminer les faits.
  licence: Voie de recours extraordinaire qui tend à faire censurer, pour violation du droit, une décision rendue en dernier ressort. Les faits ne sont pas rejugés.
  master: Recours dirigé contre la décision et non contre l'appréciation souveraine des faits, en principe non suspensif en matière civile. Il repose sur des cas d'ouverture, tels la violation de la loi, le manque de base légale ou la dénaturation, et aboutit au rejet ou à la cassation, avec ou sans renvoi.
  articles: [cpc 604, cpc 605]
  related: [Cour de cassation, Conseil d'État]
- headword: Cour de cassation
  domain: procedure
  minLevel: 3
  plain: Le plus haut tribunal pour les affaires civiles et pénales, qui vérifie que les autres juges ont bien appliqué la loi.
  licence: Juridiction suprême de l'ordre judiciaire, qui juge en droit et unifie l'interprétation de la loi. Elle n'est pas un troisième degré de juridiction.
  master: Juridiction unique, héritière du Tribunal de cassation de 1790, formée de trois chambres civiles et des chambres commerciale, sociale et criminelle. Seule la doctrine de son assemblée plénière s'impose au juge de renvoi ; elle rend aussi des avis et filtre les questions prioritaires de constitutionnalité.
  articles: [coj L411-1, coj L411-2]
  contrasts: [Conseil d'État]
  related: [pourvoi en cassation, jurisprudence]
- headword: autorité de la chose jugée
  domain: procedure
  minLevel: 5
  plain: Règle qui interdit de refaire le même procès entre les mêmes personnes une fois qu'il a été tranché.
  licence: Attribut d'une décision qui interdit de soumettre de nouveau à un tribunal ce qu'elle a tranché. Il suppose l'identité des parties, de l'objet et de la cause.
  master: Effet attaché au dispositif dès son prononcé et sanctionné par une fin de non-recevoir, à distinguer de la force de chose jugée et de l'irrévocabilité. Depuis l'arrêt Cesareo, un nouveau fondement juridique ne suffit plus à l'écarter ; il faut un fait nouveau.
  articles: [civ 1355, cpc 480]
  related: [jugement]
- headword: principe du contradictoire
  domain: procedure
  minLevel: 4
  plain: Règle qui permet à chacun, dans un procès, de connaître les arguments de l'autre et d'y répondre.
  licence: Exigence selon laquelle chaque partie doit pouvoir connaître et discuter en temps utile les prétentions, les moyens et les pièces soumis au juge.
  master: Garantie centrale des droits de la défense, qui oblige le juge lui-même à provoquer les observations des parties sur un moyen relevé d'office. Lorsque l'efficacité exige la surprise, comme sur requête, le débat n'est que différé et se rétablit par un recours.
  articles: [cpc 14, cpc 16]
  synonyms: [principe de la contradiction]
  related: [procès équitable]
- headword: preuve
  domain: procedure
  minLevel: 1
  plain: Ce qui montre au juge qu'une chose est vraie, comme une photo ou une empreinte.
  licence: Démonstration de l'existence d'un fait ou d'un acte, par les moyens que la loi admet. Sa charge pèse sur celui qui réclame l'exécution d'une obligation.
  master: Établissement des faits allégués, dont la charge désigne celui qui perdra en cas de doute. Libre pour les faits, elle est en principe écrite pour les actes. Depuis 2023, même déloyale, elle peut être reçue au civil si elle est indispensable et l'atteinte strictement proportionnée.
  articles: [civ 1353, cpc 9]
  related: [présomption d'innocence]
- headword: avocat
  domain: procedure
  minLevel: 1
  plain: Personne dont le métier est de conseiller les gens et de les défendre devant le juge.
  licence: Auxiliaire de justice inscrit à un barreau, qui conseille ses clients, les assiste et les représente devant les juridictions.
  master: Membre d'une profession libérale et indépendante, régie par la loi du 31 décembre 1971 et tenue au secret professionnel. Il jouit d'un monopole de principe de la représentation et de la plaidoirie, et n'a pas à justifier de son mandat ad litem.
  articles: [cpc 411, cpc 412]
  contrasts: [ministère public]
  related: [procès équitable]
- headword: ministère public
  domain: procedure
  minLevel: 3
  plain: Les magistrats qui parlent au nom de la société et demandent que les auteurs d'infractions soient jugés.
  licence: Corps hiérarchisé de magistrats chargé d'exercer les poursuites et de requérir l'application de la loi au nom de la société.
  master: Magistrature debout, indivisible et irrécusable, placée sous l'autorité du garde des Sceaux, qui ne peut lui adresser d'instructions individuelles depuis 2013. Il appartient à l'autorité judiciaire pour le Conseil constitutionnel, mais non au sens de l'article 5 de la Convention européenne.
  articles: [cpp 31, cpp 30]
  synonyms: [parquet]
  related: [action publique]
- headword: action publique
  domain: procedure
  minLevel: 5
  plain: Poursuite menée au nom de la société pour faire punir l'auteur d'une infraction.
  licence: Poursuite exercée au nom de la société devant les juridictions répressives, en vue de l'application d'une peine.
  master: Droit de poursuivre, exercé par le parquet selon le principe d'opportunité, et que la victime peut mettre en mouvement. Indisponible, elle s'éteint par le décès, la prescription, l'amnistie, l'abrogation de la loi pénale ou la chose jugée, et par transaction si la loi le prévoit.
  articles: [cpp 1, cpp 6]
  related: [ministère public, partie civile]
- headword: partie civile
  domain: procedure
  minLevel: 3
  plain: Victime qui prend part au procès de l'auteur d'une infraction pour demander réparation.
  licence: Personne qui, ayant personnellement souffert d'un dommage directement causé par une infraction, agit devant le juge répressif.
  master: Victime devenue partie au procès pénal, par intervention ou par voie d'action. Depuis l'arrêt Laurent-Atthalin, sa constitution déclenche les poursuites malgré l'inertie du parquet ; elle est recevable même sans demande d'indemnité, pour soutenir l'accusation.
  articles: [cpp 2, cpp 85]
  contrasts: [ministère public]
  related: [action publique, préjudice]
- headword: garde à vue
  domain: procedure
  minLevel: 3
  plain: Fait de retenir un suspect pendant un temps court au commissariat ou à la gendarmerie pour l'interroger.
  licence: Mesure par laquelle un officier de police judiciaire retient un suspect à la disposition des enquêteurs. Elle dure en principe vingt-quatre heures, renouvelables une fois.
  master: Privation de liberté d'enquête, réservée aux crimes et aux délits punis d'emprisonnement, qui doit être l'unique moyen d'atteindre un objectif légal. Après la censure de 2010, la loi du 14 avril 2011 a garanti la notification du droit de se taire et l'assistance d'un avocat aux auditions.
  articles: [cpp 62-2, cpp 63]
  contrasts: [détention provisoire]
  related: [police judiciaire, avocat]
- headword: détention provisoire
  domain: procedure
  minLevel: 3
  plain: Mise en prison d'une personne, sur décision d'un juge, en attendant son procès.
  licence: Incarcération, ordonnée par un juge, d'une personne poursuivie qui n'est pas encore définitivement jugée. Elle doit rester exceptionnelle.
  master: Mesure de sûreté subsidiaire au contrôle judiciaire et à l'assignation à résidence, décidée pendant l'instruction par le juge des libertés et de la détention. Elle suppose en principe trois ans d'emprisonnement encourus, s'impute sur la peine et ouvre réparation après non-lieu, relaxe ou acquittement.
  articles: [cpp 137, cpp 144]
  related: [présomption d'innocence]
- headword: présomption d'innocence
  domain: procedure
  minLevel: 2
  plain: Règle selon laquelle personne ne doit être traité en coupable avant d'avoir été condamné.
  licence: Principe selon lequel une personne poursuivie n'est pas tenue pour coupable avant sa condamnation définitive. La preuve incombe à l'accusation et le doute profite à l'accusé.
  master: Règle de preuve de valeur constitutionnelle, et droit subjectif à ne pas être publiquement présenté comme coupable. Elle tolère à titre exceptionnel des présomptions de culpabilité, pourvu qu'elles soient réfragables, vraisemblables et respectent les droits de la défense.
  articles: [ddhc 9, civ 9-1, cedh 6]
  related: [preuve, procès équitable]
- headword: référé
  domain: procedure
  minLevel: 4
  plain: Procédure rapide pour obtenir d'un juge une décision provisoire, souvent dans l'urgence.
  licence: Procédure contradictoire et rapide par laquelle un juge ordonne des mesures provisoires sans trancher le fond du litige.
  master: Juridiction du provisoire, dont l'ordonnance, exécutoire de droit, n'a pas autorité de chose jugée au principal. L'urgence n'est requise ni pour la provision ni contre un trouble manifestement illicite ; le juge administratif dispose de ses propres référés d'urgence depuis la loi du 30 juin 2000.
  articles: [cpc 484, cpc 835, cja L521-1]
  related: [jugement]
- headword: arbitrage
  domain: procedure
  minLevel: 4
  plain: Façon de faire trancher un conflit par des personnes privées que l'on a choisies, plutôt que par un tribunal de l'État.
  licence: Mode de règlement d'un litige par des juges privés, que les parties investissent par une clause compromissoire ou un compromis.
  master: Justice privée, conventionnelle par sa source et juridictionnelle par son objet, ouverte pour les droits disponibles. L'arbitre statue par priorité sur sa propre compétence ; sa sentence a autorité de chose jugée, mais ne s'exécute de force qu'après exequatur.
  articles: [cpc 1442, civ 2059]
  related: [exequatur]
