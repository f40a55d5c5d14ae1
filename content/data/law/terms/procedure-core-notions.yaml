- headword: droits de la défense
  domain: procedure
  minLevel: 3
  plain: Garanties permettant à une personne mise en cause de connaître les reproches, d'y répondre et d'avoir un avocat.
  licence: Ensemble des garanties permettant à toute personne mise en cause de connaître les griefs, d'accéder au dossier, d'être assistée et de se faire entendre.
  master: Garanties d'information, de contradiction et d'assistance dues à toute personne mise en cause. Principe général du droit (Dame veuve Trompier-Gravier, 1944), aujourd'hui rattachées à l'article 16 de la Déclaration de 1789, elles débordent le procès et s'imposent à toute sanction ayant le caractère d'une punition.
  articles: [ddhc 16, cedh 6]
  related: [principe du contradictoire, procès équitable]
- headword: juridiction
  domain: procedure
  minLevel: 3
  plain: Nom général de tout organe chargé de trancher les procès, tribunal ou cour.
  licence: Organe investi du pouvoir de dire le droit et de trancher les litiges par des décisions ayant autorité de chose jugée. Le mot désigne aussi ce pouvoir.
  master: Organe indépendant qui tranche les litiges en droit, avec autorité de chose jugée. Faute de qualification légale, on l'identifie par des critères organiques, procéduraux et matériels (de Bayo, 1953). Il se situe par son ordre, sa nature et son degré ; créer une catégorie nouvelle relève de la loi.
  articles: [const 34]
  related: [tribunal, juge]
- headword: mise en examen
  domain: procedure
  minLevel: 4
  plain: Décision d'un juge d'instruction qui désigne officiellement quelqu'un comme sérieusement soupçonné, sans le déclarer coupable.
  licence: Acte par lequel le juge d'instruction rend partie à l'information une personne contre qui existent des indices graves ou concordants. Elle reste présumée innocente.
  master: Imputation provisoire des faits par le juge d'instruction, substituée à l'inculpation en 1993. Elle exige des indices graves ou concordants et la possibilité de s'expliquer avec un avocat. Subsidiaire par rapport au statut de témoin assisté, elle conditionne, pendant l'information, le contrôle judiciaire et la détention provisoire.
  articles: [cpp 80-1]
  contrasts: [garde à vue]
  related: [instruction, témoin assisté]
- headword: tribunal judiciaire
  domain: procedure
  minLevel: 3
  acronym: TJ
  plain: Lieu où sont jugés en premier la plupart des conflits entre particuliers, comme les divorces ou les héritages.
  licence: Juridiction civile de droit commun du premier degré, compétente pour tout litige privé qui n'est pas attribué à une autre. Elle comporte aussi des formations pénales.
  master: Juridiction de droit commun du premier degré, née le 1er janvier 2020 de la fusion des tribunaux d'instance et de grande instance. Elle a compétence exclusive notamment en matière d'état des personnes et de propriété immobilière. La représentation par avocat y est le principe.
  articles: [coj L211-3, cpc 760]
  related: [tribunal, juridiction de droit commun, tribunal de proximité]
- headword: comparution immédiate
  domain: procedure
  minLevel: 4
  plain: Procédure rapide qui fait juger une personne pour un délit dès la fin de sa garde à vue.
  licence: Mode de poursuite par lequel le procureur traduit sur-le-champ un majeur devant le tribunal correctionnel, si l'affaire est en état. Le prévenu peut exiger un délai pour se défendre.
  master: Saisine sur-le-champ du tribunal correctionnel après défèrement, ouverte si l'emprisonnement encouru atteint deux ans, ou six mois en flagrance. Le prévenu n'est jugé le jour même qu'avec son accord, recueilli devant avocat. En cas de renvoi, la détention provisoire est possible. Les mineurs en sont exclus.
  articles: [cpp 395, cpp 397]
  contrasts: [citation directe]
  related: [tribunal correctionnel, comparution à délai différé]
- headword: cour d'appel
  domain: procedure
  minLevel: 3
  plain: Juridiction qui rejuge une affaire quand l'une des parties conteste le premier jugement.
  licence: Juridiction judiciaire du second degré, qui réexamine en fait et en droit les décisions des tribunaux de son ressort. Elle les confirme ou les infirme par un arrêt.
  master: Juridiction judiciaire de droit commun du second degré, divisée en chambres et dirigée par un premier président. Elle statue à nouveau en fait et en droit, dans la limite des chefs critiqués. Son office oscille entre simple réformation du jugement et achèvement du litige.
  articles: [coj L311-1, cpc 561]
  contrasts: [Cour de cassation]
  related: [appel, juridiction, cour administrative d'appel]
- headword: comparution sur reconnaissance préalable de culpabilité
  domain: procedure
  minLevel: 5
  acronym: CRPC
  plain: Procédure où l'auteur d'un délit avoue et accepte la peine proposée par le procureur, qu'un juge valide ensuite.
  licence: Procédure par laquelle un majeur avouant un délit accepte la peine proposée par le parquet, dont l'homologation vaut condamnation. L'assistance d'un avocat est obligatoire.
  master: Mode consenti de jugement des délits, créé en 2004. Le parquet propose une peine à l'auteur qui avoue, l'emprisonnement ne pouvant dépasser trois ans ni la moitié du maximum encouru. Le juge vérifie faits et qualification, puis homologue ou refuse en audience publique, sans modifier la proposition.
  articles: [cpp 495-7, cpp 495-8]
  synonyms: [plaider-coupable]
  contrasts: [composition pénale]
  related: [homologation]
- headword: cour d'assises
  domain: procedure
  minLevel: 3
  plain: Juridiction où des magistrats et des citoyens tirés au sort jugent ensemble les crimes.
  licence: Juridiction criminelle réunissant trois magistrats et un jury, de six citoyens en premier ressort et de neuf en appel. Ils délibèrent ensemble sur la culpabilité et la peine.
  master: Juridiction criminelle associant magistrats et jurés, dotée de la plénitude de juridiction envers les accusés renvoyés devant elle. Ses arrêts, susceptibles d'appel depuis la loi du 15 juin 2000, sont motivés sur la culpabilité et la peine. Elle siège sans jury notamment en matière terroriste.
  articles: [cpp 231, cpp 296]
  contrasts: [tribunal correctionnel]
  related: [jury, cour criminelle départementale]
- headword: juge des libertés et de la détention
  domain: procedure
  minLevel: 4
  acronym: JLD
  plain: Magistrat qui décide si une personne soupçonnée doit attendre son procès en prison.
  licence: Magistrat du siège qui ordonne ou prolonge l'incarcération avant jugement et autorise les actes d'enquête les plus intrusifs. Il statue aussi sur les demandes de mise en liberté.
  master: Magistrat du siège créé par la loi du 15 juin 2000 pour séparer l'instruction du pouvoir d'incarcérer. Devenu le contrôleur des actes coercitifs des enquêtes du parquet, il intervient ponctuellement, sans diriger les investigations, et ne peut participer au jugement des affaires pénales dont il a connu.
  articles: [cpp 137-3]
  contrasts: [juge d'instruction]
  related: [détention provisoire, juge]
- headword: assignation
  domain: procedure
  minLevel: 4
  plain: Document remis par un commissaire de justice pour prévenir quelqu'un qu'on lui fait un procès civil.
  licence: Acte de commissaire de justice par lequel le demandeur appelle son adversaire devant le juge civil. Il expose les prétentions et les moyens, et vaut conclusions.
  master: Acte introductif d'instance signifié au défendeur, indiquant à peine de nullité l'audience, l'objet de la demande et les moyens de fait et de droit. Il interrompt la prescription, même devant un juge incompétent, mais doit être remis au greffe à temps sous peine de caducité.
  articles: [cpc 55, cpc 56]
  contrasts: [requête]
  related: [demande initiale, signification]
- headword: opportunité des poursuites
  domain: procedure
  minLevel: 5
  plain: Liberté du procureur de décider si une infraction mérite ou non un procès.
  licence: Principe laissant au parquet le choix d'engager l'action publique, de recourir à une mesure alternative ou de classer, même lorsque l'infraction paraît constituée.
  master: Pouvoir du parquet d'apprécier la suite à donner à une infraction, par opposition au système légaliste. Il est tempéré par le recours au procureur général et la constitution de partie civile. Il s'épuise avec le déclenchement de l'action publique, dont le ministère public ne peut se désister.
  articles: [cpp 40-1]
  related: [classement sans suite, action publique]
- headword: intérêt à agir
  domain: procedure
  minLevel: 5
  plain: Avantage concret qu'une personne doit pouvoir attendre d'un procès pour avoir le droit de l'engager.
  licence: Condition de recevabilité tenant à l'avantage que la demande peut procurer à son auteur. Il doit être légitime, né et actuel, direct et personnel.
  master: Utilité de la demande pour son auteur, appréciée au jour de son introduction et sanctionnée par une fin de non-recevoir. Elle ne suppose pas démontré le bien-fondé de la prétention. L'exigence d'actualité cède devant certaines actions préventives, celle d'un avantage personnel devant la défense d'intérêts collectifs.
  articles: [cpc 31]
  contrasts: [qualité pour agir]
  related: [action en justice]
- headword: prescription de l'action publique
  domain: procedure
  minLevel: 5
  plain: Règle qui empêche de poursuivre l'auteur d'une infraction quand trop de temps a passé.
  licence: Extinction du droit de poursuivre une infraction par l'écoulement du temps. Le délai ordinaire est de vingt ans pour les crimes, six pour les délits, un pour les contraventions.
  master: Extinction des poursuites par le temps, après vingt ans, six ans ou un an selon la classe d'infraction depuis 2017. Les actes d'enquête ou de poursuite l'interrompent. Pour les infractions occultes ou dissimulées, le départ est reporté, sous un butoir de douze ans pour les délits et trente pour les crimes.
  articles: [cpp 7, cpp 8, cpp 9-1]
  contrasts: [prescription de la peine]
  related: [action publique, prescription]
- headword: fin de non-recevoir
  domain: procedure
  minLevel: 5
  plain: Argument qui fait écarter une demande sans l'examiner, parce que son auteur n'a pas ou plus le droit d'agir.
  licence: Moyen de défense contestant le droit d'agir de l'adversaire, sans débat sur le fond. Il se tire par exemple de la prescription ou de la chose jugée.
  master: Moyen déniant le droit d'agir, proposable en tout état de cause et sans preuve d'un grief. La liste légale n'est pas limitative, une clause de conciliation préalable pouvant le fonder (chambre mixte, 14 février 2003). Le juge doit le relever d'office lorsqu'il est d'ordre public.
  articles: [cpc 122, cpc 123]
  contrasts: [exception de procédure, défense au fond]
  related: [irrecevabilité]
- headword: double degré de juridiction
  domain: procedure
  minLevel: 4
  plain: Principe qui permet de faire rejuger entièrement son affaire par des juges plus élevés.
  licence: Principe selon lequel un litige peut être examiné successivement, en fait et en droit, par deux juges de rang différent. Il s'exerce par l'appel.
  master: Garantie d'un second examen en fait et en droit par un juge supérieur. Dépourvue en elle-même de valeur constitutionnelle, elle est écartée pour les petits litiges civils. En matière pénale, le Protocole 7 à la Convention européenne garantit un réexamen, qui peut se limiter au droit.
  articles: [cpc 543]
  related: [appel, taux de ressort]
- headword: compétence d'attribution
  domain: procedure
  minLevel: 5
  plain: Règle qui désigne le type de tribunal à saisir selon le sujet de l'affaire.
  licence: Aptitude d'une catégorie de juridictions à connaître d'un litige en raison de sa nature ou de son montant. Les parties ne peuvent en principe y déroger.
  master: Aptitude à juger déterminée par la matière ou la valeur du litige, qui fixe l'ordre, le degré et la nature de la juridiction. Le juge civil ne peut relever d'office sa méconnaissance que si la règle est d'ordre public ou si le défendeur ne comparaît pas.
  articles: [cpc 33, cpc 76]
  synonyms: [compétence matérielle]
  contrasts: [compétence territoriale]
  related: [compétence, ratione materiae]
- headword: instance
  domain: procedure
  minLevel: 5
  plain: Déroulement d'une affaire devant un même tribunal, depuis la demande jusqu'à la décision.
  licence: Suite des actes de procédure allant de la demande au jugement devant une même juridiction. Elle crée entre les parties un lien juridique propre.
  master: Rapport juridique processuel né de la demande, superposé au rapport de fond et conduit par les parties. Susceptible de suspension ou d'interruption, il s'éteint normalement par le jugement. Son extinction à titre principal, par péremption, désistement ou caducité, laisse subsister l'action.
  articles: [cpc 1, cpc 385]
  related: [procès, action en justice]
- headword: compétence territoriale
  domain: procedure
  minLevel: 5
  plain: Règle qui indique dans quelle ville se trouve le tribunal à saisir pour une affaire.
  licence: Aptitude d'une juridiction à connaître d'un litige en raison de sa localisation. En matière civile, on saisit en principe le tribunal du lieu où demeure le défendeur.
  master: Répartition géographique des affaires entre juridictions de même nature. Le for du défendeur est le principe, assorti d'options en matière contractuelle et délictuelle et d'un for exclusif en matière réelle immobilière. Les clauses dérogatoires ne valent, en droit interne, qu'entre commerçants et si elles sont très apparentes.
  articles: [cpc 42, cpc 46, cpc 48]
  contrasts: [compétence d'attribution]
  related: [ressort, actor sequitur forum rei, ratione loci]
- headword: voie de recours
  domain: procedure
  minLevel: 4
  plain: Tout moyen prévu par la loi pour contester une décision de justice et la faire réexaminer.
  licence: Moyen ouvert aux parties ou aux tiers pour obtenir la réformation, la rétractation ou l'annulation d'un jugement. Il est ordinaire ou extraordinaire.
  master: Procédé légal de critique d'un jugement, hors duquel sa nullité ne peut être demandée. Appel et opposition sont ordinaires ; tierce opposition, révision et pourvoi sont extraordinaires, ouverts dans les seuls cas prévus et en principe non suspensifs. La qualification inexacte du jugement est sans effet sur leur ouverture.
  articles: [cpc 527, cpc 460]
  related: [appel, opposition, pourvoi en cassation]
- headword: exception de procédure
  domain: procedure
  minLevel: 5
  plain: Argument qui critique la façon dont le procès est mené ou demande sa suspension, sans discuter qui a raison.
  licence: Moyen de défense visant à faire juger l'instance irrégulière ou éteinte, ou à la suspendre. Il doit en principe précéder toute autre défense.
  master: Moyen dirigé contre la régularité ou le cours de l'instance, tel qu'incompétence, litispendance ou nullité. Tous doivent être soulevés simultanément et avant défense au fond ou fin de non-recevoir, même s'ils sont d'ordre public. La connexité et les nullités de fond échappent notamment à cette rigueur.
  articles: [cpc 73, cpc 74]
  contrasts: [fin de non-recevoir, défense au fond]
  related: [exception dilatoire, exception d'incompétence]
- headword: tierce opposition
  domain: procedure
  minLevel: 5
  plain: Recours d'une personne à qui nuit un jugement rendu dans un procès auquel elle était étrangère.
  licence: Recours extraordinaire ouvert à toute personne intéressée qui n'a été ni partie ni représentée au jugement. Il tend à le faire rétracter ou réformer à son égard.
  master: Recours extraordinaire de celui qui ne fut ni partie ni représenté, contrepartie de l'opposabilité des jugements. Ouvert en principe trente ans à titre principal, il fait rejuger les points critiqués. Son succès ne profite qu'à son auteur, la décision subsistant entre les parties sauf indivisibilité.
  articles: [cpc 582, cpc 583, cpc 591]
  contrasts: [opposition]
  related: [voie de recours]
- headword: clause compromissoire
  domain: procedure
  minLevel: 5
  plain: Passage d'un contrat prévoyant que les éventuels conflits futurs seront tranchés par un arbitre privé.
  licence: Stipulation soumettant par avance à l'arbitrage les litiges qui pourraient naître d'un contrat. Elle est inopposable à celui qui n'a pas contracté à titre professionnel.
  master: Convention d'arbitrage antérieure au litige, écrite à peine de nullité en matière interne. Autonome, elle survit à l'inefficacité du contrat qui la contient, solution dégagée en matière internationale par l'arrêt Gosset (1963). Admise hors des relations professionnelles depuis 2016, elle reste inopposable au non-professionnel.
  articles: [cpc 1442, cpc 1447, civ 2061]
  contrasts: [compromis]
  related: [arbitrage]
- headword: exécution provisoire
  domain: procedure
  minLevel: 5
  plain: Possibilité de faire appliquer un jugement tout de suite, même si l'adversaire fait appel.
  licence: Faculté pour le gagnant de mettre en œuvre un jugement malgré l'effet suspensif des recours ordinaires. Elle est en principe de droit en première instance civile.
  master: Force exécutoire attachée à un jugement encore exposé à un recours suspensif, de droit depuis le décret du 11 décembre 2019. Le premier président peut l'arrêter en présence d'un moyen sérieux et d'un risque de conséquences manifestement excessives. Le créancier agit à ses risques et restitue en cas d'infirmation.
  articles: [cpc 514, cpc 514-3]
  related: [effet suspensif, appel]
- headword: impartialité
  domain: procedure
  minLevel: 3
  plain: Qualité du juge qui ne favorise personne et n'a pas d'opinion faite d'avance sur l'affaire.
  licence: Absence de préjugé et de parti pris du juge envers les plaideurs. Elle est garantie notamment par l'abstention et la récusation.
  master: Absence de parti pris exigée de tout tribunal. La Cour européenne distingue une démarche subjective, où la neutralité personnelle est présumée, et une démarche objective, attentive aux apparences (Piersack, 1982). Le cumul successif de fonctions n'est condamné que s'il fait légitimement craindre un préjugement.
  articles: [cedh 6, coj L111-6]
  related: [procès équitable, récusation]
- headword: titre exécutoire
  domain: procedure
  minLevel: 5
  plain: Document officiel, comme un jugement, qui permet de faire saisir les biens de celui qui ne paie pas.
  licence: Acte auquel la loi attache le pouvoir de recourir à la contrainte contre un débiteur. Il doit, pour fonder une saisie, constater une créance liquide et exigible.
  master: Acte ouvrant le recouvrement forcé d'une créance liquide et exigible. La liste légale, limitative, comprend notamment jugements, accords homologués, actes notariés et titres émis par les personnes publiques. La mise en œuvre des jugements se prescrit en principe par dix ans, et le juge de l'exécution ne peut en modifier le dispositif.
  articles: [cpce L111-2, cpce L111-3]
  related: [formule exécutoire, exécution forcée]
- headword: déni de justice
  domain: procedure
  minLevel: 4
  plain: Refus d'un juge de trancher une affaire qui lui est soumise, alors qu'il y est obligé.
  licence: Refus ou négligence de statuer de la part d'un juge régulièrement saisi. Le silence ou l'obscurité de la loi ne l'excuse pas.
  master: Refus de statuer, dont la prohibition oblige le juge à interpréter la loi et à en combler les lacunes. Pénalement réprimé, il s'entend plus largement, pour la responsabilité de l'État, de tout manquement au devoir de protection juridictionnelle, notamment d'un délai de jugement excessif.
  articles: [civ 4, pen 434-7-1, coj L141-1]
  related: [délai raisonnable]
- headword: astreinte
  domain: procedure
  minLevel: 5
  plain: Somme à payer pour chaque jour de retard, fixée par un juge pour forcer quelqu'un à obéir.
  licence: Condamnation pécuniaire accessoire, calculée par période de retard ou par manquement, destinée à contraindre un débiteur à exécuter une décision. Elle est indépendante des dommages-intérêts.
  master: Mesure comminatoire pécuniaire que tout juge peut prononcer, même d'office, pour faire respecter sa décision. Provisoire, elle est liquidée selon le comportement et les difficultés du débiteur ; définitive, son taux ne peut être révisé. En matière civile, elle profite au créancier en sus des dommages-intérêts.
  otherSenses: [{ domain: labour, text: "Période où le salarié, hors de son lieu de travail, doit rester en mesure d'intervenir. Elle donne lieu à une contrepartie en argent ou en repos." }]
  articles: [cpce L131-1]
  contrasts: [dommages-intérêts]
  related: [exécution forcée]
- headword: médiation
  domain: procedure
  minLevel: 3
  plain: Façon de régler un conflit avec un professionnel neutre qui aide chacun à dialoguer, sans rien imposer.
  licence: Processus amiable dans lequel un tiers indépendant, en principe rémunéré et sans pouvoir de trancher, aide les parties à construire leur accord. Il est conventionnel ou judiciaire.
  master: Processus amiable structuré, conduit par un tiers impartial généralement rémunéré et dépourvu de pouvoir juridictionnel. Encadré par la loi du 8 février 1995, il est confidentiel et suspend la prescription. L'accord obtenu est un contrat, auquel l'homologation peut donner force exécutoire.
  articles: [civ 2238]
  contrasts: [arbitrage]
  related: [conciliation, médiation pénale]
- headword: instruction
  domain: procedure
  minLevel: 4
  plain: Enquête approfondie menée par un juge pour savoir s'il y a de quoi faire juger quelqu'un.
  licence: Phase du procès pénal où un juge rassemble les preuves à charge et à décharge et décide d'un renvoi ou d'un non-lieu. Elle est obligatoire pour les crimes.
  master: Phase juridictionnelle préparatoire du procès pénal, obligatoire pour les crimes et en principe facultative pour les délits. Ouverte sur réquisitoire, le cas échéant après plainte avec constitution de partie civile, elle demeure écrite et secrète, mais les droits de demander des actes et des annulations l'ont rendue largement contradictoire.
  otherSenses: [{ domain: administrative, text: "Phase pendant laquelle une demande ou une requête est étudiée et le dossier complété avant la décision." }]
  articles: [cpp 79, cpp 81]
  synonyms: [information judiciaire]
  related: [juge d'instruction, mise en examen]
- headword: juge d'instruction
  domain: procedure
  minLevel: 3
  plain: Magistrat indépendant qui mène l'enquête sur les crimes et les affaires compliquées avant un éventuel procès.
  licence: Magistrat du siège chargé d'informer à charge et à décharge sur les faits dont il est saisi, puis d'apprécier si les charges justifient un renvoi.
  master: Magistrat du siège cumulant pouvoirs d'investigation et de juridiction. Saisi de faits et non de personnes, il ne peut s'autosaisir ni juger les affaires qu'il a connues. La loi du 15 juin 2000 lui a retiré le placement en détention ; sa suppression, proposée en 2009, a été abandonnée.
  articles: [cpp 49, cpp 81]
  contrasts: [procureur de la République]
  related: [instruction, juge, magistrat du siège]
- headword: procureur de la République
  domain: procedure
  minLevel: 3
  plain: Magistrat qui reçoit les plaintes, décide des poursuites et réclame l'application de la loi au nom de la société.
  licence: Chef du parquet près le tribunal judiciaire, qui dirige la police judiciaire et exerce l'action publique. Il intervient aussi en matière civile.
  master: Chef du parquet de première instance, qui dirige les enquêtes et oriente les poursuites. Hiérarchiquement subordonné, il ne peut plus recevoir d'instructions individuelles du ministre depuis 2013. Membre de l'autorité judiciaire en droit interne, il n'offre pas l'indépendance requise par l'article 5 de la Convention européenne (Moulin, 2010).
  articles: [cpp 39, cpp 40]
  contrasts: [juge d'instruction]
  related: [ministère public, procureur général, substitut]
- headword: enquête de flagrance
  domain: procedure
  minLevel: 5
  plain: Recherches que la police mène avec des pouvoirs renforcés quand une infraction vient tout juste d'être commise.
  licence: Cadre d'investigation coercitif ouvert lorsqu'un crime ou un délit puni d'emprisonnement se commet ou vient de se commettre. Il dure en principe huit jours au plus.
  master: Cadre policier coercitif justifié par l'actualité de l'infraction, que doivent révéler des indices apparents d'un comportement délictueux (Isnard, 1953). Il autorise la perquisition sans assentiment et se poursuit sans discontinuer pendant huit jours, prolongeables d'autant si la peine encourue atteint cinq ans.
  articles: [cpp 53, cpp 67]
  contrasts: [enquête préliminaire]
  related: [flagrant délit, perquisition]
- headword: enquête préliminaire
  domain: procedure
  minLevel: 5
  plain: Recherches ordinaires de la police sous le contrôle du procureur, sans les pouvoirs spéciaux liés à une infraction toute récente.
  licence: Cadre d'investigation de droit commun, ouvert d'office ou sur instruction du parquet, hors flagrance. Les perquisitions y supposent en principe l'assentiment de l'occupant.
  master: Cadre ordinaire des investigations dirigées par le parquet, pour toute infraction. Traditionnellement non coercitif, il admet pourtant la garde à vue et, sur autorisation du juge des libertés, la perquisition sans assentiment. Sa durée est en principe limitée à deux ans, prolongeables, et une ouverture au contradictoire est prévue.
  articles: [cpp 75, cpp 75-3, cpp 76]
  contrasts: [enquête de flagrance]
  related: [police judiciaire]
- headword: perquisition
  domain: procedure
  minLevel: 3
  plain: Fouille d'un logement ou d'un local par les enquêteurs pour y trouver des preuves.
  licence: Recherche d'éléments de preuve dans un lieu clos, notamment un domicile, par un magistrat ou un officier de police judiciaire. Elle ne peut en principe commencer qu'entre 6 et 21 heures.
  master: Recherche d'indices dans un lieu normalement clos, en présence de l'occupant, d'un représentant ou de deux témoins. Imposée en flagrance, elle requiert en enquête préliminaire un assentiment écrit ou l'autorisation d'un juge. Les heures légales cèdent notamment en criminalité organisée ; avocats, médecins et journalistes bénéficient de garanties renforcées.
  articles: [cpp 56, cpp 59, cpp 76]
  related: [scellés, enquête de flagrance]
- headword: contrôle judiciaire
  domain: procedure
  minLevel: 4
  plain: Obligations imposées à un suspect laissé libre avant son procès, comme pointer au commissariat.
  licence: Mesure soumettant avant jugement une personne laissée libre à des obligations ou interdictions, pour les besoins de l'instruction ou par sûreté. Un emprisonnement doit être encouru.
  master: Mesure restrictive de liberté antérieure au jugement, créée en 1970 pour limiter la détention provisoire. Le juge choisit dans une liste légale des obligations telles que pointage, cautionnement ou interdiction de contact. Leur violation volontaire permet l'incarcération ; leur durée ne s'impute pas sur la peine.
  articles: [cpp 137, cpp 138]
  contrasts: [détention provisoire]
  related: [assignation à résidence avec surveillance électronique]
- headword: contrôle d'identité
  domain: procedure
  minLevel: 3
  plain: Demande faite sur place par un policier ou un gendarme à une personne de prouver qui elle est.
  licence: Injonction policière de justifier sur place, par tout moyen, de son état civil. Elle relève de la police judiciaire ou de la prévention des atteintes à l'ordre public.
  master: Injonction de justifier qui l'on est, fondée sur un soupçon individuel, des réquisitions du parquet ou la prévention d'un trouble. Le Conseil constitutionnel en prohibe la pratique généralisée et discrétionnaire (1993). Discriminatoire, elle constitue une faute lourde engageant l'État (Cour de cassation, 9 novembre 2016).
  articles: [cpp 78-2]
  related: [vérification d'identité]
- headword: action civile
  domain: procedure
  minLevel: 5
  plain: Démarche de la victime d'une infraction pour obtenir en justice la réparation de son dommage.
  licence: Droit de demander réparation du dommage directement causé par une infraction, ouvert à ceux qui en ont personnellement souffert. Il s'exerce devant le juge répressif ou civil.
  master: Demande en réparation du dommage personnel et direct né d'une infraction. Portée devant le juge répressif, elle a un double visage, indemnitaire et vindicatif, puisqu'elle peut déclencher les poursuites (Laurent-Atthalin, 1906). Exercée séparément, elle impose un sursis à statuer si l'action publique est engagée.
  articles: [cpp 2, cpp 3, cpp 4]
  contrasts: [action publique]
  related: [partie civile, plainte avec constitution de partie civile]
