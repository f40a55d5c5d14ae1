- headword: droit objectif
  domain: civil
  minLevel: 4
  plain: Toutes les règles qui organisent la vie en société et que l'État peut obliger chacun à respecter.
  licence: Ensemble des règles générales et abstraites qui régissent la vie sociale et dont la violation est sanctionnée par l'autorité publique.
  master: Ordre normatif d'une société, que la sanction étatique distingue de la morale. Le positivisme rapporte la validité de ses règles à leur mode d'édiction ; le jusnaturalisme la subordonne à leur conformité à un idéal de justice.
  contrasts: [droit subjectif]
  related: [loi, jurisprudence, coutume]
- headword: droit subjectif
  domain: civil
  minLevel: 4
  plain: Pouvoir reconnu à une personne précise de faire ou d'exiger quelque chose, par exemple d'être remboursée.
  licence: Prérogative individuelle que l'ordre juridique reconnaît à une personne et dont elle peut obtenir la protection en justice. Elle est patrimoniale ou extrapatrimoniale.
  master: Prérogative attribuée à un sujet dans son propre intérêt. Pouvoir de volonté pour Savigny, intérêt juridiquement protégé pour Jhering, la notion fut rejetée par Duguit ; elle se distingue de la liberté, commune à tous, et du pouvoir, exercé pour autrui.
  contrasts: [droit objectif]
  related: [droit réel, abus de droit, capacité]
- headword: jurisprudence
  domain: civil
  minLevel: 4
  plain: Les solutions déjà données par les tribunaux, qui servent de modèle pour régler des affaires semblables.
  licence: Ensemble des décisions des tribunaux et, plus étroitement, solution habituelle qu'ils donnent à une question de droit. Elle interprète la loi et en comble les lacunes.
  master: Norme issue de l'activité des juges, tenus de statuer malgré le silence de la loi mais privés du pouvoir de rendre des arrêts de règlement. Sans précédent obligatoire, elle évolue par revirements, en principe rétroactifs, dont les cours suprêmes modulent parfois les effets.
  articles: [civ 4, civ 5]
  contrasts: [coutume]
  related: [Cour de cassation, jugement]
- headword: coutume
  domain: civil
  minLevel: 3
  plain: Habitude si ancienne et si bien suivie qu'elle devient une règle, sans que personne l'ait votée.
  licence: Règle non écrite née d'une pratique générale et prolongée, que ceux qui la suivent tiennent pour obligatoire.
  master: Source spontanée du droit, qui unit un usage répété et l'opinio necessitatis. Dominante dans le nord de l'ancienne France, elle joue aujourd'hui sur renvoi de la loi (secundum legem) ou dans son silence (praeter legem) ; sa validité contra legem reste contestée.
  contrasts: [loi]
  related: [coutume internationale]
- headword: personnalité juridique
  domain: civil
  minLevel: 4
  plain: Le fait d'exister aux yeux de la loi, et donc de pouvoir avoir des droits et des devoirs.
  licence: Aptitude générale à être sujet de droit. Tout être humain l'acquiert en naissant vivant et viable et la conserve jusqu'à sa mort ; certains groupements en sont aussi dotés.
  master: Qualité de sujet de droit, qui sépare les personnes des choses et emporte un patrimoine. L'adage infans conceptus la fait remonter à la conception dans l'intérêt de l'enfant né viable ; depuis l'abolition de la mort civile en 1854, aucune peine n'en prive.
  related: [personne morale, capacité, patrimoine]
- headword: personne morale
  domain: civil
  minLevel: 4
  plain: Groupe, comme une association ou une commune, qui a son propre nom, ses propres biens et ses propres droits.
  licence: Groupement érigé en sujet de droit distinct de ses membres, avec un nom, un siège et un patrimoine. Il relève du droit privé ou du droit public.
  master: Sujet de droit autre qu'un être humain, dont la capacité est bornée par son objet. La théorie de la fiction y voit une concession de la loi, comme pour les sociétés immatriculées ; celle de la réalité, reçue en 1954, la reconnaît à tout groupement doté d'une expression collective.
  articles: [civ 1145, civ 1842]
  related: [personnalité juridique, société, établissement public]
- headword: capacité
  domain: civil
  minLevel: 4
  plain: Possibilité de signer seul un contrat et de gérer ses affaires, acquise en principe à dix-huit ans.
  licence: Aptitude à acquérir un droit et à l'exercer soi-même, sans être assisté ni représenté. Elle est le principe ; les mineurs et les majeurs protégés font exception.
  master: Aptitude de jouissance et d'exercice, condition de validité des actes juridiques. Une incapacité de jouissance est toujours spéciale, sans quoi elle nierait la personnalité ; une incapacité d'exercice peut être générale, laisse subsister les actes courants et se sanctionne par la nullité relative.
  articles: [civ 414, civ 1145, civ 1146]
  variants: [capacité juridique]
  related: [mineur, tutelle, curatelle]
- headword: vie privée
  domain: civil
  minLevel: 1
  plain: Tout ce que chacun a le droit de garder pour soi, comme ses secrets, ses lettres ou sa santé.
  licence: Sphère d'intimité que chacun peut soustraire aux intrusions et aux divulgations. Elle couvre notamment les sentiments, la famille, la santé, le domicile et la correspondance.
  master: Sphère personnelle protégée par un droit de la personnalité, dont la seule atteinte ouvre droit à réparation. Ce droit a la même valeur normative que la liberté d'expression ; le juge les met en balance, en considérant surtout la contribution à un débat d'intérêt général.
  articles: [civ 9, cedh 8]
  related: [liberté d'expression, dignité de la personne humaine]
- headword: acte juridique
  domain: civil
  minLevel: 4
  plain: Décision prise exprès pour créer ou changer des droits, comme signer un contrat ou écrire son testament.
  licence: Manifestation de volonté accomplie en vue de produire des effets de droit. Elle peut émaner d'une seule personne ou résulter d'un accord.
  master: Opération volontaire (negotium) dont l'auteur détermine les effets, à distinguer de l'écrit qui la constate (instrumentum). Unilatéral ou conventionnel, il emprunte le régime du contrat et, parce que sa preuve peut être préconstituée, exige un écrit au-delà d'un seuil fixé par décret.
  articles: [civ 1100-1, civ 1359]
  contrasts: [fait juridique]
  related: [contrat, testament]
- headword: fait juridique
  domain: civil
  minLevel: 4
  plain: Événement, comme une naissance ou un accident, qui crée des droits ou des devoirs sans qu'on les ait recherchés.
  licence: Événement ou comportement auquel la loi attache des effets de droit qui n'ont pas été voulus pour eux-mêmes. Il se prouve en principe par tout moyen.
  master: Source d'effets de droit que la loi seule détermine, même lorsque le comportement est volontaire, comme la faute intentionnelle. Délits, quasi-délits et quasi-contrats en relèvent ; l'enjeu principal de la qualification est la liberté de la preuve.
  articles: [civ 1100-2, civ 1358]
  related: [responsabilité civile, preuve]
- headword: responsabilité civile
  domain: civil
  minLevel: 3
  plain: Devoir de réparer le tort que l'on a causé à quelqu'un, le plus souvent en lui versant de l'argent.
  licence: Obligation de réparer le dommage causé à autrui. Elle suppose un fait générateur, un préjudice et un lien de causalité entre les deux.
  master: Mécanisme de réparation des dommages, contractuel ou extracontractuel. Bâtie sur la faute en 1804, elle s'est objectivée avec le machinisme et l'assurance, sous l'influence des théories du risque (Saleilles, Josserand) et de la garantie (Starck).
  articles: [civ 1240, civ 1241]
  contrasts: [responsabilité pénale]
  related: [faute, préjudice, lien de causalité, dommages et intérêts]
- headword: faute
  domain: civil
  minLevel: 3
  plain: Mauvaise conduite, voulue ou simplement imprudente, qu'une personne raisonnable aurait évitée.
  licence: Action ou abstention qui viole une règle ou s'écarte de la conduite d'une personne raisonnable. Même légère, elle oblige son auteur à réparer le dommage causé.
  master: Manquement à une prescription légale ou au devoir général de prudence, apprécié in abstracto. Depuis les arrêts d'assemblée plénière du 9 mai 1984, elle se réduit à l'illicéité, sans condition de discernement ; commise par la victime, elle diminue son indemnisation.
  articles: [civ 1240, civ 1241]
  related: [responsabilité civile, abus de droit, faute grave]
- headword: préjudice
  domain: civil
  minLevel: 3
  plain: Tort subi par une personne dans son corps, ses biens ou ses sentiments.
  licence: Lésion d'un intérêt patrimonial ou extrapatrimonial. Pour être réparée, elle doit être certaine, directe, personnelle et porter sur un intérêt légitime.
  master: Conséquence juridiquement réparable d'un dommage, qui est l'atteinte elle-même. Il peut être futur ou consister en une perte de chance, mais non rester éventuel. La nomenclature Dintilhac en classe les postes corporels, et le Code civil accueille depuis 2016 sa forme écologique.
  articles: [civ 1240, civ 1246]
  related: [dommage, dommages et intérêts, responsabilité civile]
- headword: lien de causalité
  domain: civil
  minLevel: 4
  plain: Ce qui montre que le tort subi vient bien de l'acte reproché, et pas d'autre chose.
  licence: Rapport certain et direct qui doit unir le fait générateur au dommage. Il revient en principe à la victime de l'établir.
  master: Relation entre fait générateur et dommage, que la loi ne définit pas. Le juge oscille entre l'équivalence des conditions, qui retient tout antécédent nécessaire, et la causalité adéquate, qui isole celui qui devait normalement produire le dommage ; des présomptions pallient l'incertitude scientifique.
  articles: [civ 1240, civ 1231-4]
  related: [responsabilité civile, force majeure]
- headword: responsabilité du fait des choses
  domain: civil
  minLevel: 5
  plain: Devoir de réparer les dégâts provoqués par un objet dont on avait le contrôle, même sans avoir mal agi.
  licence: Obligation, pour le gardien d'un bien, de réparer sans faute prouvée le dommage dont ce bien a été l'instrument. Est gardien celui qui en a l'usage, la direction et le contrôle.
  master: Régime de plein droit construit par les arrêts Teffaine et Jand'heur. Le rôle actif est présumé pour la chose en mouvement entrée en contact avec le siège du dommage ; pour une chose inerte, la victime en prouve l'anormalité. Seule la cause étrangère exonère le gardien.
  articles: [civ 1242]
  contrasts: [responsabilité du fait d'autrui]
  related: [responsabilité civile, force majeure]
- headword: responsabilité du fait d'autrui
  domain: civil
  minLevel: 5
  plain: Devoir de réparer les dégâts provoqués par une personne dont on a la charge, comme son enfant ou son employé.
  licence: Obligation de réparer le dommage causé par une personne dont on doit répondre. Elle pèse notamment sur les parents d'un mineur et sur le commettant d'un préposé.
  master: Imputation d'un dommage à celui qui a autorité sur son auteur. Aux cas énumérés en 1804, l'arrêt Blieck a ajouté celui des personnes qui organisent et contrôlent le mode de vie d'autrui, étendu ensuite aux clubs sportifs. Prouver son absence de faute n'exonère pas.
  articles: [civ 1242]
  related: [responsabilité civile, autorité parentale]
- headword: dommages et intérêts
  domain: civil
  minLevel: 2
  plain: Argent que l'on doit verser à une victime pour compenser le mal qu'on lui a fait.
  licence: Somme d'argent allouée en réparation d'un préjudice. Elle couvre la perte subie et le gain manqué.
  master: Réparation par équivalent monétaire, gouvernée par le principe de réparation intégrale, sans perte ni profit pour la victime, qui exclut toute fonction punitive. En matière contractuelle, seul le dommage prévisible est dû, sauf faute lourde ou dolosive.
  articles: [civ 1231-2, civ 1231-3]
  variants: [dommages-intérêts]
  contrasts: [amende]
  related: [préjudice]
- headword: prescription extinctive
  domain: civil
  minLevel: 4
  plain: Perte de la possibilité de réclamer son dû parce qu'on a attendu trop longtemps.
  licence: Perte d'un droit que son titulaire a laissé sans l'exercer pendant le délai légal. En droit commun, ce délai est de cinq ans.
  master: Extinction d'un droit par l'inaction prolongée, que le juge ne relève pas d'office. Depuis la loi du 17 juin 2008, le délai quinquennal court du jour où le titulaire a connu ou aurait dû connaître les faits, sous un butoir de vingt ans ; la suspension l'arrête, l'interruption l'efface.
  articles: [civ 2219, civ 2224, civ 2232]
  contrasts: [prescription acquisitive]
  related: [action en justice]
- headword: abus de droit
  domain: civil
  minLevel: 4
  plain: Fait de se servir de ce que la loi permet dans le seul but de nuire à quelqu'un.
  licence: Exercice fautif d'une prérogative, détournée de sa finalité ou mise en œuvre dans l'intention de nuire. Il engage la responsabilité de son titulaire.
  master: Limite prétorienne à l'exercice des droits subjectifs, apparue à propos de la propriété. Planiol y dénonçait une contradiction dans les termes ; Josserand la fondait sur la fonction sociale des droits. Son critère varie selon le droit exercé, de l'intention de nuire à la légèreté blâmable.
  otherSenses:
    - domain: tax
      text: Recours à un acte fictif, ou à un montage contraire à l'esprit des textes, pour éluder l'impôt. L'administration peut écarter cet acte.
  articles: [civ 1240, lpf L64]
  contrasts: [trouble anormal de voisinage]
  related: [faute, droit subjectif]
- headword: ordre public
  domain: civil
  minLevel: 4
  plain: Les règles si importantes pour la société que personne ne peut les écarter, même par un accord.
  licence: Ensemble des règles impératives qui protègent les intérêts essentiels de la société et auxquelles les conventions ne peuvent déroger.
  master: Limite à l'autonomie de la volonté, textuelle ou découverte par le juge. De direction, il défend l'intérêt général et sa violation entraîne la nullité absolue ; de protection, il garantit une partie faible, seule admise à invoquer la nullité.
  otherSenses:
    - domain: administrative
      text: But de la police administrative, qui comprend la sécurité, la tranquillité et la salubrité publiques, ainsi que le respect de la dignité humaine.
  articles: [civ 6, civ 1162]
  related: [nullité, police administrative, droit objectif]
