- headword: qualité pour agir
  domain: procedure
  minLevel: 5
  plain: Titre qu'il faut avoir pour engager certains procès, comme être l'un des époux pour demander le divorce.
  licence: Titre juridique habilitant une personne à soumettre une prétention au juge. Cette condition devient autonome lorsque la loi réserve l'action à certains ou permet de défendre l'intérêt d'autrui.
  articles: [cpc 31]
  contrasts: [intérêt à agir]
  related: [action en justice]
- headword: conciliation
  domain: procedure
  minLevel: 3
  plain: Recherche d'un accord entre des personnes en conflit, souvent avec l'aide gratuite d'un juge ou d'un bénévole.
  licence: Règlement amiable d'un différend recherché par les parties, seules ou avec le concours gratuit du juge ou d'un auxiliaire bénévole. L'accord constaté peut recevoir force exécutoire.
  otherSenses: [{ domain: business, text: "Procédure confidentielle de négociation avec les principaux créanciers, ouverte à l'entreprise en difficulté qui n'est pas en cessation des paiements depuis plus de quarante-cinq jours." }]
  contrasts: [arbitrage]
  related: [médiation, conciliateur de justice]
- headword: principes directeurs du procès
  domain: procedure
  minLevel: 5
  plain: Grandes règles qui répartissent les rôles entre le juge et les plaideurs dans toute affaire civile.
  licence: Règles fondamentales placées en tête du Code de procédure civile, qui définissent les rôles respectifs du juge et des parties. Elles doivent beaucoup à Motulsky et à Cornu.
  related: [principe dispositif, principe du contradictoire]
- headword: principe dispositif
  domain: procedure
  minLevel: 5
  plain: Règle selon laquelle les plaideurs, et non le juge, choisissent ce qui est demandé et les faits discutés.
  licence: Règle donnant aux parties la maîtrise de la matière litigieuse. Le juge ne peut ni modifier leurs prétentions ni se fonder sur des faits extérieurs au débat.
  articles: [cpc 4, cpc 7]
  contrasts: [principe du contradictoire]
  related: [objet du litige, principes directeurs du procès]
- headword: office du juge
  domain: procedure
  minLevel: 5
  plain: Ensemble de ce qu'un tribunal peut et doit faire pour trancher une affaire.
  licence: Mission de la juridiction saisie, avec les pouvoirs et devoirs qui s'y attachent. Elle comprend l'application de la règle de droit et l'exacte qualification des faits.
  articles: [cpc 12]
  related: [relevé d'office, jura novit curia]
- headword: objet du litige
  domain: procedure
  minLevel: 5
  plain: Ce sur quoi porte un procès, d'après l'ensemble des demandes des deux camps.
  licence: Matière à trancher, délimitée par l'ensemble des prétentions respectives des parties. Elle s'impose au juge, mais peut évoluer par des demandes incidentes.
  articles: [cpc 4]
  related: [prétention, principe dispositif]
- headword: prétention
  domain: procedure
  minLevel: 5
  plain: Ce qu'une personne réclame au juge, par exemple une somme d'argent.
  licence: Résultat qu'une partie demande au juge de lui accorder. Elle se distingue des moyens, qui sont les raisons invoquées à son soutien.
  contrasts: [moyens]
  related: [objet du litige]
- headword: concentration des moyens
  domain: procedure
  minLevel: 6
  plain: Obligation de présenter tous ses arguments juridiques dès le premier procès, sans pouvoir en garder pour un second.
  licence: Charge d'invoquer dès la première instance relative à une demande tous les fondements propres à la justifier. Depuis l'arrêt Cesareo de 2006, un fondement nouveau n'écarte plus la chose jugée.
  related: [autorité de la chose jugée]
- headword: placet
  domain: procedure
  minLevel: 6
  plain: Exemplaire de l'assignation déposé au tribunal pour que l'affaire y soit enregistrée.
  licence: Nom donné en pratique à la copie de l'assignation remise au greffe pour saisir la juridiction et faire inscrire l'affaire au rôle.
  related: [rôle, assignation]
- headword: relevé d'office
  domain: procedure
  minLevel: 5
  plain: Fait pour un juge de soulever lui-même un argument auquel personne n'avait pensé.
  licence: Initiative du juge qui introduit dans le débat un moyen non invoqué par les parties. Il doit d'abord les inviter à présenter leurs observations.
  articles: [cpc 16]
  related: [office du juge, moyen d'ordre public]
- headword: publicité des débats
  domain: procedure
  minLevel: 4
  plain: Règle qui permet à n'importe qui d'entrer dans une salle d'audience pour assister à un procès.
  licence: Principe ouvrant les audiences à tous afin que la justice soit rendue sous le regard des citoyens. Il cède notamment devant la protection des mineurs ou de la vie privée.
  articles: [cpc 22, cedh 6]
  related: [à huis clos, procès équitable]
- headword: oralité des débats
  domain: procedure
  minLevel: 5
  plain: Règle voulant que les preuves et les arguments soient exposés de vive voix devant les juges.
  licence: Principe selon lequel la juridiction forme sa conviction sur ce qui est dit et discuté à l'audience. Il est particulièrement strict devant la cour d'assises.
  related: [procédure orale, débats]
- headword: gratuité de la justice
  domain: procedure
  minLevel: 3
  plain: Principe selon lequel on ne paie pas ses juges, qui sont rémunérés par l'État.
  licence: Principe, posé en 1790, selon lequel les plaideurs ne rémunèrent pas leurs juges. Il laisse subsister les honoraires d'avocat, les frais d'expertise et certaines taxes.
  related: [aide juridictionnelle, dépens]
- headword: délai raisonnable
  domain: procedure
  minLevel: 4
  plain: Temps qu'un procès ne doit pas dépasser pour que l'attente reste acceptable.
  licence: Durée admissible d'une procédure, appréciée selon la complexité de l'affaire, son enjeu et le comportement des parties et des autorités. Son dépassement engage la responsabilité de l'État.
  articles: [cedh 6]
  related: [procès équitable]
- headword: requête
  domain: procedure
  minLevel: 4
  plain: Demande écrite adressée directement à un juge, sans passer d'abord par l'adversaire.
  licence: Acte saisissant une juridiction par remise directe au greffe, sans information préalable de l'adversaire. Elle est le mode normal de saisine du juge administratif.
  articles: [cpc 57]
  contrasts: [assignation]
  related: [requête conjointe, saisine]
- headword: égalité des armes
  domain: procedure
  minLevel: 5
  plain: Règle voulant qu'aucun camp ne soit nettement désavantagé par rapport à l'autre dans un procès.
  licence: Exigence d'un juste équilibre entre les parties, chacune devant pouvoir présenter sa cause sans net désavantage. La Cour européenne la déduit du droit à un procès équitable.
  articles: [cedh 6]
  related: [procès équitable, principe du contradictoire]
- headword: conclusions
  domain: procedure
  minLevel: 5
  plain: Document où un avocat écrit ce que son client demande et pour quelles raisons.
  licence: Écritures par lesquelles une partie expose ses prétentions et ses moyens de fait et de droit. Le juge est tenu de répondre aux moyens opérants qu'elles contiennent.
  otherSenses: [{ domain: administrative, text: "Opinion que le rapporteur public expose à l'audience sur la solution du litige. Le mot désigne aussi les demandes du requérant." }]
  related: [conclusions récapitulatives, moyens]
- headword: motivation des jugements
  domain: procedure
  minLevel: 5
  plain: Obligation pour un tribunal d'expliquer les raisons de sa décision.
  licence: Obligation faite aux juridictions d'exposer les raisons de fait et de droit de leurs décisions. Garantie contre l'arbitraire, elle est prescrite à peine de nullité.
  articles: [cpc 455]
  related: [motifs, défaut de motifs]
- headword: moyens
  domain: procedure
  minLevel: 5
  plain: Raisons qu'un plaideur avance pour convaincre le juge de lui donner satisfaction.
  licence: Raisons de fait ou de droit qu'une partie invoque pour fonder sa demande, sa défense ou son recours. Le juge doit y répondre, sans suivre le détail de l'argumentation.
  contrasts: [motifs, prétention]
  related: [conclusions]
- headword: matière gracieuse
  domain: procedure
  minLevel: 5
  plain: Affaires où l'on passe devant le juge sans être en conflit avec personne, comme une adoption.
  licence: Domaine où le juge statue en l'absence de litige, parce que la loi soumet un acte ou une situation à son contrôle. Il est saisi par requête et peut se prononcer sans débat.
  articles: [cpc 25]
  related: [homologation]
- headword: motifs
  domain: procedure
  minLevel: 5
  plain: Partie d'un jugement où le tribunal explique son raisonnement avant de donner sa décision.
  licence: Raisons de fait et de droit par lesquelles le juge justifie sa solution. En procédure civile, elles n'ont pas par elles-mêmes autorité de chose jugée.
  contrasts: [dispositif, moyens]
  related: [motivation des jugements, attendu]
- headword: défense au fond
  domain: procedure
  minLevel: 5
  plain: Réponse qui consiste à dire que l'adversaire a tort, par exemple qu'on ne lui doit rien.
  licence: Moyen visant au rejet d'une prétention comme mal fondée, après examen du droit invoqué. Il peut être présenté en tout état de cause.
  articles: [cpc 71]
  contrasts: [fin de non-recevoir, exception de procédure]
  related: [moyens]
- headword: dispositif
  domain: procedure
  minLevel: 5
  plain: Fin d'un jugement, où est écrit ce que le tribunal décide.
  licence: Partie finale d'une décision, qui énonce la solution donnée au litige. Traditionnellement introduite par « Par ces motifs », elle porte l'autorité de la chose jugée.
  articles: [cpc 480]
  contrasts: [motifs]
  related: [jugement]
- headword: demande initiale
  domain: procedure
  minLevel: 5
  plain: Toute première réclamation adressée au juge, celle qui fait commencer le procès.
  licence: Acte par lequel un plaideur ouvre l'instance en présentant ses premières prétentions. Il prend la forme d'une assignation ou d'une requête.
  articles: [cpc 53]
  contrasts: [demande incidente]
  related: [assignation, requête]
- headword: demande incidente
  domain: procedure
  minLevel: 5
  plain: Toute réclamation qui vient se greffer sur un procès déjà commencé.
  licence: Prétention formée en cours d'instance, qu'elle soit reconventionnelle, additionnelle ou en intervention. Elle doit en principe se rattacher aux prétentions originaires par un lien suffisant.
  articles: [cpc 63]
  contrasts: [demande initiale]
  related: [demande reconventionnelle, demande additionnelle]
- headword: attendu
  domain: procedure
  minLevel: 5
  plain: Chacun des paragraphes d'explication d'un jugement rédigé à l'ancienne, tous ouverts par le même mot.
  licence: Alinéa de la motivation d'une décision judiciaire rédigée en une phrase unique. La Cour de cassation a abandonné cette présentation pour le style direct en 2019.
  related: [motifs, considérant]
- headword: demande reconventionnelle
  domain: procedure
  minLevel: 5
  plain: Contre-attaque de la personne poursuivie au civil, qui réclame à son tour quelque chose.
  licence: Prétention par laquelle le défendeur originaire recherche un avantage distinct du simple rejet de celle de son adversaire, par exemple des dommages-intérêts.
  articles: [cpc 64]
  contrasts: [défense au fond, demande additionnelle]
  related: [demande incidente]
- headword: délibéré
  domain: procedure
  minLevel: 4
  plain: Moment où les juges discutent en secret pour prendre leur décision.
  licence: Phase secrète, postérieure aux débats, pendant laquelle les juges arrêtent leur décision. Seuls ceux devant qui l'affaire a été débattue y ont voix.
  articles: [cpc 447, cpc 448]
  contrasts: [débats]
  related: [note en délibéré]
- headword: demande additionnelle
  domain: procedure
  minLevel: 5
  plain: Réclamation par laquelle un plaideur augmente ou change, en cours de procès, ce qu'il avait déjà réclamé.
  licence: Acte par lequel une partie ajoute à ses propres prétentions antérieures ou les modifie. Sa recevabilité suppose un lien suffisant avec les prétentions originaires.
  articles: [cpc 65]
  contrasts: [demande reconventionnelle]
  related: [demande incidente]
- headword: minute
  domain: procedure
  minLevel: 5
  plain: Original d'un jugement ou d'un acte de notaire, dont on ne remet que des copies.
  licence: Original signé d'une décision de justice ou d'un acte notarié, conservé par le greffe ou l'office. Son dépositaire ne peut en principe s'en dessaisir.
  contrasts: [expédition]
  related: [greffe]
- headword: expédition
  domain: procedure
  minLevel: 6
  plain: Copie officielle d'un jugement ou d'un acte de notaire, garantie fidèle à l'original.
  licence: Copie intégrale d'une décision ou d'un acte authentique, certifiée conforme par le dépositaire de l'original. Revêtue de la formule exécutoire, elle était appelée grosse.
  contrasts: [minute]
  related: [formule exécutoire]
- headword: intervention volontaire
  domain: procedure
  minLevel: 5
  plain: Entrée d'une personne, de sa propre initiative, dans un procès engagé entre d'autres.
  licence: Demande par laquelle un tiers devient spontanément partie à une instance. Elle est principale s'il élève une prétention propre, accessoire s'il appuie celle d'un plaideur.
  articles: [cpc 328]
  contrasts: [intervention forcée]
  related: [demande incidente]
- headword: intervention forcée
  domain: procedure
  minLevel: 5
  plain: Fait d'obliger une personne extérieure à entrer dans un procès déjà commencé.
  licence: Mise en cause d'un tiers par une partie, afin de le faire condamner ou de lui rendre le jugement commun. En appel, elle suppose une évolution du litige.
  articles: [cpc 331]
  contrasts: [intervention volontaire]
  related: [appel en garantie, demande incidente]
- headword: appel en garantie
  domain: procedure
  minLevel: 5
  plain: Fait d'attirer dans son procès celui qui devra rembourser si l'on est condamné, par exemple son assureur.
  licence: Mise en cause d'un tiers par une partie qui entend lui faire supporter les condamnations pouvant la frapper. Malgré son nom, ce n'est pas une voie de recours.
  related: [intervention forcée, action récursoire]
- headword: exception d'incompétence
  domain: procedure
  minLevel: 5
  plain: Argument selon lequel l'affaire a été portée devant le mauvais tribunal.
  licence: Moyen contestant l'aptitude de la juridiction saisie à connaître du litige. À peine d'irrecevabilité, il doit être motivé et désigner la juridiction revendiquée.
  articles: [cpc 75]
  related: [exception de procédure, incompétence, déclinatoire de compétence]
- headword: exception dilatoire
  domain: procedure
  minLevel: 6
  plain: Demande de pause dans un procès, faite par une personne à qui la loi accorde un temps d'attente.
  licence: Moyen tendant à suspendre l'instance au profit d'une partie qui bénéficie d'un délai, par exemple pour exercer une option successorale ou appeler un garant.
  articles: [cpc 108]
  related: [exception de procédure, sursis à statuer]
- headword: irrégularité de fond
  domain: procedure
  minLevel: 6
  plain: Défaut grave d'un acte de procès, fait par quelqu'un qui n'avait pas la capacité ou le pouvoir nécessaire.
  licence: Vice d'un acte de procédure tenant au défaut de capacité ou de pouvoir d'une partie ou de son représentant. Il entraîne la nullité sans preuve d'un grief, sauf régularisation.
  articles: [cpc 117]
  contrasts: [vice de forme]
  related: [exception de procédure]
- headword: irrecevabilité
  domain: procedure
  minLevel: 5
  plain: Rejet d'une demande sans l'examiner, par exemple parce qu'elle arrive trop tard.
  licence: Sanction écartant une demande ou un recours sans examen de son bien-fondé, faute de remplir les conditions requises pour être soumis au juge.
  related: [fin de non-recevoir, forclusion]
- headword: homologation
  domain: procedure
  minLevel: 5
  plain: Validation d'un accord par un juge, qui permet ensuite d'en imposer le respect.
  licence: Approbation donnée après contrôle par un juge, parfois par l'administration, à un acte ou à un accord, pour le rendre efficace ou exécutoire.
  related: [transaction, matière gracieuse]
- headword: question préjudicielle
  domain: procedure
  minLevel: 5
  plain: Point qu'un tribunal fait trancher par un autre juge avant de pouvoir rendre sa propre décision.
  licence: Difficulté dont dépend la solution du litige mais qui relève d'une autre juridiction. Le juge saisi sursoit à statuer dans l'attente de la réponse.
  related: [sursis à statuer, renvoi préjudiciel]
- headword: clause attributive de juridiction
  domain: procedure
  minLevel: 5
  plain: Passage d'un contrat qui désigne à l'avance le tribunal à saisir en cas de conflit.
  licence: Stipulation désignant le tribunal étatique appelé à connaître des litiges nés d'un contrat. En droit interne, elle ne déroge à la compétence territoriale qu'entre commerçants et si elle est très apparente.
  articles: [cpc 48]
  contrasts: [clause compromissoire]
  related: [prorogation de compétence]
- headword: prorogation de compétence
  domain: procedure
  minLevel: 6
  plain: Fait de permettre à un tribunal de juger une question qui ne lui reviendrait pas normalement.
  licence: Extension, par la loi ou par l'accord des parties, des attributions d'une juridiction à une demande qui relèverait normalement d'une autre.
  related: [clause attributive de juridiction]
- headword: taux de ressort
  domain: procedure
  minLevel: 5
  plain: Montant en jeu qu'il faut dépasser pour avoir le droit de faire appel.
  licence: Valeur de la demande jusqu'à laquelle une juridiction statue sans appel possible. Le pourvoi en cassation reste ouvert contre sa décision.
  related: [jugement en dernier ressort, ressort]
- headword: requête conjointe
  domain: procedure
  minLevel: 5
  plain: Document par lequel deux adversaires s'adressent ensemble au juge pour qu'il tranche leur désaccord.
  licence: Acte introductif commun par lequel les parties exposent au juge leurs prétentions respectives, leurs points de désaccord et leurs moyens.
  articles: [cpc 57]
  contrasts: [assignation]
  related: [requête]
- headword: constitution d'avocat
  domain: procedure
  minLevel: 5
  plain: Annonce officielle du nom du professionnel qui représentera une personne dans un procès.
  licence: Acte faisant connaître à la juridiction et à l'adversaire le conseil chargé de représenter une partie. Il emporte élection de domicile chez ce conseil.
  articles: [cpc 760]
  related: [représentation obligatoire, mandat ad litem]
- headword: communication des pièces
  domain: procedure
  minLevel: 5
  plain: Obligation de montrer à son adversaire les documents dont on veut se servir devant le juge.
  licence: Transmission spontanée et en temps utile, aux autres parties, des documents invoqués dans l'instance. Le juge peut écarter ceux qui ont été transmis tardivement.
  articles: [cpc 132, cpc 135]
  related: [principe du contradictoire]
- headword: conclusions récapitulatives
  domain: procedure
  minLevel: 6
  plain: Dernier document d'un avocat, qui doit reprendre toutes les demandes et tous les arguments qu'il maintient.
  licence: Dernières écritures d'une partie, reprenant les prétentions et moyens présentés auparavant. Ce qui n'y figure pas est réputé abandonné.
  articles: [cpc 768, cpc 954]
  related: [conclusions]
- headword: procédure à jour fixe
  domain: procedure
  minLevel: 6
  plain: Moyen d'obtenir, sur autorisation et en cas d'urgence, une date d'audience proche pour faire juger toute l'affaire.
  licence: Voie d'urgence permettant, sur autorisation du président, d'assigner à une audience déterminée pour obtenir un jugement au fond sans mise en état préalable.
  articles: [cpc 840]
  contrasts: [référé]
  related: [procédure accélérée au fond]
- headword: représentation obligatoire
  domain: procedure
  minLevel: 5
  plain: Règle qui impose de passer par un avocat dans certains procès.
  licence: Régime dans lequel les parties ne peuvent accomplir les actes du procès que par un avocat. Il est de principe devant le tribunal judiciaire, sous réserve de dispenses.
  articles: [cpc 760]
  related: [constitution d'avocat, postulation]
- headword: procédure orale
  domain: procedure
  minLevel: 5
  plain: Façon de mener un procès civil où chacun présente ses demandes de vive voix à l'audience.
  licence: Régime d'instance dans lequel le juge est saisi des prétentions et moyens exposés verbalement à l'audience. Les parties peuvent s'y référer à leurs écrits.
  articles: [cpc 446-1]
  related: [oralité des débats]
- headword: dépens
  domain: procedure
  minLevel: 5
  plain: Frais officiels d'un procès, comme le coût d'un expert désigné par le juge, que le perdant doit en général payer.
  licence: Frais d'instance limitativement énumérés par les textes, mis en principe à la charge de la partie perdante. Les honoraires libres d'avocat n'en font pas partie.
  articles: [cpc 695, cpc 696]
  contrasts: [frais irrépétibles]
  related: [émolument, débours]
- headword: frais irrépétibles
  domain: procedure
  minLevel: 5
  plain: Dépenses de procès, surtout d'avocat, que le juge peut faire rembourser en partie s'il le trouve juste.
  licence: Dépenses d'instance exclues des dépens, principalement les honoraires d'avocat. Le juge peut allouer une somme à ce titre, selon l'équité et la situation économique de la partie condamnée.
  articles: [cpc 700]
  contrasts: [dépens]
  related: [honoraires]
- headword: consignation
  domain: procedure
  minLevel: 5
  plain: Dépôt d'une somme chez un tiers officiel, par exemple pour garantir le paiement d'un expert.
  licence: Dépôt de fonds ou de valeurs auprès d'un greffe ou d'un organisme habilité, à titre de garantie ou en attendant leur remise à qui de droit.
  related: [séquestre, expertise judiciaire]
